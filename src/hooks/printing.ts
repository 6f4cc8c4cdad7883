import { printedPageHtml, type PrintedPage } from '@/domain/printing/printedPage';
import { t } from '@/i18n';
import { printHtml } from '@/services/print';

import { showNotice } from './undo';

export function printPage(page: PrintedPage): void {
  printHtml(printedPageHtml(page)).catch(() => showNotice(t('common.failure.print')));
}
