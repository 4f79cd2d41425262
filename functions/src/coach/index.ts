export type { CoachInput } from './coach-input';
export { createNoteWriter, type NoteWriter } from './note-writer';
