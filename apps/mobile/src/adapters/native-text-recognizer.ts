import { extractTextFromImage } from 'expo-text-extractor';
import type { TextRecognizer } from '../services/services.ts';

/** Uses Vision on iOS, which returns lines, and ML Kit on Android, which returns blocks of lines. */
export const nativeTextRecognizer: TextRecognizer = {
  recognizeText: async (uri) => (await extractTextFromImage(uri)).flatMap((block) => block.split('\n')),
};
