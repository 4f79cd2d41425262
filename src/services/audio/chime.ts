/** The audible part of assets/sounds/chime.mp3. */
export const CHIME_TONE_SEC = 0.4;

/**
 * The length of the file; silence follows the tone. expo-speech requests no audio focus on Android,
 * and expo-audio holds it only while a player plays, so the file must outlast the speech.
 */
export const CHIME_FILE_SEC = 15;
