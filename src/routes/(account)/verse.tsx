export { VerseScreen as default } from '@/screens/verse';
