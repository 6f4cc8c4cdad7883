import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { asUser, newMember, openAs, signInAs } from './support/members';
import { expectReadable } from './support/readability';

test('an agent marks a thread that the automatic check missed as urgent, and takes the mark off', async ({
  page,
  request,
}) => {
  const member = await newMember(request);
  await request.post('/api/support/threads', { ...asUser(member), data: { id: randomUUID(), text: 'zzz qqq' } });
  await openAs(page, await signInAs(request, 'agent'));
  await page.getByRole('textbox').fill(member.account.email);
  await expect(page.getByRole('button', { name: '@example.com' })).toHaveCount(1);
  const row = page.getByRole('button', { name: member.account.email });

  await row.click();
  await page.getByRole('button', { name: 'Mark as urgent' }).click();
  await expect(page.getByText(/^An agent marked this/)).toBeVisible();
  await expectReadable(page, 'inbox-marked-urgent');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(row).toContainText('Urgent');

  await row.click();
  await page.getByRole('button', { name: 'Remove urgent mark' }).click();
  await expect(page.getByRole('button', { name: 'Mark as urgent' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(row).not.toContainText('Urgent');
});
