import { printAsync } from 'expo-print';

export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS rejects when the member closes the print window, which is no failure.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
