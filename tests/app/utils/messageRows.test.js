import { shallow } from 'zustand/shallow';
import { buildMessageRows } from '../../../utils/messageRows';

function createMessage(sequence, { senderId = 'other', createdAt = '2027-03-01T12:00:00' } = {}) {
  return { id: `id${sequence}`, clientId: `client${sequence}`, sequence, sender: { id: senderId }, createdAt };
}

function buildRows(messages, options) {
  return buildMessageRows({ messages, entries: [], accountId: 'me', readPositions: [], ...options });
}

test('groups one sender’s messages until a pause of over five minutes', () => {
  const rows = buildRows([createMessage(1), createMessage(2), createMessage(3, { createdAt: '2027-03-01T12:06:00' })]);

  expect(rows.map((row) => row.isGroupStart)).toEqual([true, false, true]);
});

test('starts a day at local midnight', () => {
  const times = ['2027-03-01T23:58:00', '2027-03-01T23:59:00', '2027-03-02T00:00:00'];

  const rows = buildRows(times.map((createdAt, index) => createMessage(index + 1, { createdAt })));

  expect(rows.map((row) => row.isDayStart)).toEqual([true, false, true]);
});

test('counts the members who have read an own message', () => {
  const readPositions = [1, 2, 3].map((sequence) => ({ userId: `user${sequence}`, sequence }));

  expect(buildRows([createMessage(2, { senderId: 'me' })], { readPositions })[0].readerCount).toBe(2);
});

test('leaves the props of earlier rows equal when a message arrives', () => {
  const messages = [createMessage(1), createMessage(2, { senderId: 'me' })];

  const updatedRows = buildRows([...messages, createMessage(3)]);

  expect(buildRows(messages).map((row, index) => shallow(row, updatedRows[index]))).toEqual([true, true]);
});
