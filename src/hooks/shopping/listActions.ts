import { writeRows } from '@/db/rows';
import type { PrintedPage } from '@/domain/printing/printedPage';
import type { FoodLine, Line, ShoppingList } from '@/domain/shopping/shoppingList';
import { tickChanges, topUpChanges, untickChanges } from '@/domain/shopping/ticks';
import { printPage } from '@/hooks/printing';
import { offerUndo, showNotice } from '@/hooks/undo';
import { t } from '@/i18n';
import { formatLine, pageAsText, pageOfList } from '@/i18n/shoppingFormat';
import { shareText } from '@/services/share';

import { keepInSight } from './hiddenLines';
import { readTickState } from './tickState';

export function toggleTick(list: ShoppingList, line: Line): void {
  const { statuses, ticks } = readTickState(list);
  const open = statuses.get(line.id) === 'open';
  keepInSight(line);
  const undo = writeRows(open ? tickChanges(line, list) : untickChanges(line, ticks));
  offerUndo(t(open ? 'shopping.notice.ticked' : 'shopping.notice.unticked', { what: formatLine(line).title }), undo);
}

export function tickShortfall(list: ShoppingList, line: FoodLine): void {
  keepInSight(line);
  const undo = writeRows(topUpChanges(line, readTickState(list).ticks, list));
  offerUndo(t('shopping.notice.ticked', { what: formatLine(line).title }), undo);
}

function withPageToBuy(list: ShoppingList, send: (page: PrintedPage) => void): void {
  const page = pageOfList(list, readTickState(list).ticks);
  if (page.sections.length > 0) send(page);
  else showNotice(t('shopping.notice.nothingLeft'));
}

export function printList(list: ShoppingList): void {
  withPageToBuy(list, printPage);
}

export function shareList(list: ShoppingList): void {
  withPageToBuy(list, (page) => {
    shareText(page.title, pageAsText(page)).then(
      (outcome) => outcome === 'copied' && showNotice(t('shopping.notice.copied')),
      () => showNotice(t('shopping.notice.shareFailed')),
    );
  });
}
