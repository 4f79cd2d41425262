export { writeHealthBacklog } from './write-health-backlog';
