import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';

import type { Conversation, FlagPage, Session } from '@/api/types';

import { callApi, createTestBuilding, listPushes, registerDevice } from './support/api';
import {
  addPhotos,
  getVisibleText,
  pressButton,
  restartAfterStoring,
  setAirplaneMode,
} from './support/phone';
import { expect, test } from './support/test';

/** Resolves to the conversation's path, which is the same in the app and in the API. */
async function createChat(sender: Session, recipient: Session, texts: string[]) {
  const { id } = await callApi<Conversation>(sender, 'POST /conversations', {
    recipientId: recipient.user.id,
  });
  for (const text of texts) {
    await callApi(sender, `POST /conversations/${id}/messages`, {
      clientId: crypto.randomUUID(),
      text,
    });
  }
  return `/conversations/${id}`;
}

function getSendBox(page: Page) {
  return page.getByRole('textbox', { name: 'Message' });
}

function getBubble(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function sendText(page: Page, text: string) {
  await getSendBox(page).fill(text);
  await pressButton(page, 'Send');
}

test('acceptance 8: "Message poster" opens a chat, and the message arrives with an unread badge', async ({
  building,
  openApp,
}) => {
  const poster = await openApp(building.resident, '/listings/new');
  await poster.getByText('Parking', { exact: true }).click();
  await poster.getByRole('textbox', { name: 'Title' }).fill('Parking space 14');
  await pressButton(poster, 'Post listing');
  await pressButton(poster, 'Not now');
  await poster.goto('/');

  const neighbor = await openApp(building.neighbor, '/listings');
  await pressButton(neighbor, /Parking space 14/);
  await pressButton(neighbor, 'Message poster');
  await sendText(neighbor, 'Is it still free?');

  await poster.getByRole('tab', { name: 'Messages, 1 unread' }).click();
  await expect(getVisibleText(neighbor, '· Delivered')).toBeVisible();
  await pressButton(poster, /Nick Neighbor.*Is it still free\?.*1 unread/);
  await expect(getBubble(poster, 'Is it still free?')).toBeVisible();
  await expect(poster.getByRole('button', { name: /Parking space 14.*Offered/ })).toBeVisible();
  await expect(getVisibleText(neighbor, '· Read')).toBeVisible();

  await pressButton(poster, 'Back');
  await expect(poster.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
});

test('acceptance 9: a member of another building is not offered as a recipient', async ({
  building,
  openApp,
}) => {
  const otherBuilding = await createTestBuilding('Oak House');
  await callApi(otherBuilding.neighbor, 'PATCH /me', { displayName: 'Erik Elsewhere' });
  const resident = await openApp(building.resident, '/messages');
  const otherResident = await openApp(otherBuilding.resident, '/messages');

  for (const page of [resident, otherResident]) {
    await pressButton(page, 'New message');
    await expect(
      page.getByRole('button', { name: /Ben Caretaker.*Building manager/ }),
    ).toBeVisible();
    await page.getByRole('searchbox').fill('Erik');
  }

  await expect(otherResident.getByRole('button', { name: /Erik Elsewhere/ })).toBeVisible();
  await expect(getVisibleText(resident, 'Nothing found')).toBeVisible();
  await expect(createChat(building.resident, otherBuilding.neighbor, [])).rejects.toThrow(
    'status 404',
  );
});

test('two open chats exchange typing, text and a photo, and only a closed chat gets a push', async ({
  building,
  openApp,
}) => {
  const path = await createChat(building.resident, building.neighbor, []);
  const sender = await openApp(building.resident, path);
  const recipient = await openApp(building.neighbor, path);
  await getSendBox(recipient).waitFor();
  await registerDevice(building.neighbor);

  await addPhotos(sender, 1);
  await pressButton(sender, 'Send');
  await expect(recipient.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
  await expect(getVisibleText(sender, '· Read')).toBeVisible();

  await getSendBox(recipient).fill('Nice');
  await expect(getVisibleText(sender, 'typing…')).toBeVisible();
  await pressButton(recipient, 'Send');
  await expect(getBubble(sender, 'Nice')).toBeInViewport();

  await createChat(building.owner, building.neighbor, ['In another chat']);
  await expect
    .poll(() => listPushes(building.neighbor))
    .toMatchObject([{ title: 'Olga Owner', body: 'In another chat' }]);
});

test('messages written offline survive a restart and arrive once, in order', async ({
  building,
  openApp,
}) => {
  const path = await createChat(building.neighbor, building.resident, ['Line 1']);
  const resident = await openApp(building.resident, path);
  const neighbor = await openApp(building.neighbor, path);
  await getBubble(resident, 'Line 1').waitFor();

  await setAirplaneMode(resident, true);
  await sendText(neighbor, 'Line 2');
  await sendText(resident, 'Line 3');
  await sendText(resident, 'Line 4');
  await restartAfterStoring(resident, 'Line 1');
  await expect(getVisibleText(resident, 'Not sent · Retry')).toHaveCount(2);
  await expect(getBubble(resident, 'Line 1')).toBeVisible();
  await setAirplaneMode(resident, false);

  for (const page of [resident, neighbor]) {
    // Rows are recycled, so their order in the document is not their order on screen.
    const listTextsFromTop = () =>
      getBubble(page, /^Line \d$/).evaluateAll((bubbles) =>
        bubbles
          .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
          .map((bubble) => bubble.textContent),
      );
    await expect.poll(listTextsFromTop).toEqual(['Line 1', 'Line 2', 'Line 3', 'Line 4']);
  }
  await expect(getVisibleText(resident, 'Not sent · Retry')).toHaveCount(0);
});

test('a long chat opens at its end and loads older messages on scroll', async ({
  building,
  openApp,
}) => {
  const texts = range(1, 101).map((number) => `Line ${number}`);
  const page = await openApp(
    building.resident,
    await createChat(building.neighbor, building.resident, texts),
  );
  await expect(getBubble(page, 'Line 100')).toBeInViewport();

  await getBubble(page, 'Line 100').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(getBubble(page, 'Line 1')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });

  await pressButton(page, 'Go to the latest message');
  await expect(getBubble(page, 'Line 100')).toBeInViewport();
  await createChat(building.neighbor, building.resident, ['Line 101']);
  await expect(getBubble(page, 'Line 101')).toBeInViewport();
});

test('a blocked member cannot write until they are unblocked in the settings', async ({
  building,
  openApp,
}) => {
  const path = await createChat(building.neighbor, building.resident, ['Hello']);
  const resident = await openApp(building.resident, path);
  const neighbor = await openApp(building.neighbor, path);

  await pressButton(resident, 'More actions');
  await pressButton(resident, /^Block/);
  await pressButton(resident, 'Block');
  await expect(
    getVisibleText(neighbor, 'Rita Resident isn’t accepting messages from you.'),
  ).toBeVisible();
  await expect(getSendBox(neighbor)).toHaveCount(0);

  await resident.goto('/account/blocked');
  await pressButton(resident, 'Unblock');
  await expect(getSendBox(neighbor)).toBeVisible();
});

test('the management sees only a flagged message, and its removal reaches the open chat', async ({
  building,
  openApp,
}) => {
  const path = await createChat(building.neighbor, building.resident, [
    'Buy my watches',
    'A private remark',
  ]);
  const page = await openApp(building.resident, path);

  await pressButton(page, 'Buy my watches');
  await pressButton(page, /^Flag message/);
  await page.getByRole('radio', { name: /Spam/ }).click();
  await pressButton(page, 'Send flag');
  await expect(page.getByText('Your flag was sent')).toBeVisible();

  const { items } = await callApi<FlagPage>(building.propertyManager, 'GET /flags');
  expect(items).toMatchObject([{ targetType: 'message', text: 'Buy my watches' }]);
  await callApi(building.propertyManager, `POST /flags/${items[0]?.id}/remove-message`);
  await expect(getVisibleText(page, 'Removed by the management')).toBeVisible();
  await expect(getBubble(page, 'Buy my watches')).toHaveCount(0);
});

test('an open chat becomes read-only when the peer is removed from the building', async ({
  building,
  openApp,
}) => {
  const page = await openApp(
    building.resident,
    await createChat(building.neighbor, building.resident, ['Hello']),
  );
  await sendText(page, 'Goodbye');
  await expect(getVisibleText(page, '· Sent')).toBeVisible();

  await callApi(
    building.propertyManager,
    `DELETE /memberships/${building.neighbor.user.memberships[0]?.id}`,
  );

  await expect(getVisibleText(page, 'You no longer share a building')).toBeVisible();
  await expect(getBubble(page, 'Hello')).toBeVisible();
});
