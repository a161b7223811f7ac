import { expect, test } from 'vitest';

import { findMentionQuery, insertMention, listMentionedIds, splitMentions } from './mentions.ts';

const buildUsers = (...names) => names.map((name) => ({ userId: `id of ${name}`, name }));

test('the mention query ends at the cursor', () => {
  expect(findMentionQuery('Hi @Sam S, ready?', 9)).toEqual({ startIndex: 3, searchText: 'Sam S' });
});

test.each(['sam@example', 'Meet @ 9', '@Sam\nnext line'])('%j has no mention query', (text) => {
  expect(findMentionQuery(text, text.length)).toBeNull();
});

test('inserting a mention keeps the text after the cursor', () => {
  expect(insertMention('Hi @sa ready?', { startIndex: 3, searchText: 'sa' }, 'Sam Lee')).toBe(
    'Hi @Sam Lee ready?',
  );
});

test('the longer of two matching names is the mention', () => {
  expect(splitMentions('Go @Sam Lee!', buildUsers('Sam', 'Sam Lee'))).toEqual([
    { text: 'Go ' },
    { text: '@Sam Lee', userId: 'id of Sam Lee' },
    { text: '!' },
  ]);
});

test('a name inside a longer word is not a mention', () => {
  expect(listMentionedIds('@Samantha', buildUsers('Sam'))).toEqual([]);
});

test('a picked user whose name was erased is not mentioned', () => {
  expect(listMentionedIds('@Ada ready?', buildUsers('Sam', 'Ada'))).toEqual(['id of Ada']);
});
