export type { CoachInput } from './coach-input';
export type { LanguageModelSettings } from './language-model';
export { createNoteWriter, type NoteWriter } from './note-writer';
