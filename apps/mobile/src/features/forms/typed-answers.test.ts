import { buildFormField } from '@trade-service/domain/testing';
import { expect, test } from 'vitest';
import { createTypedAnswers, type TypedAnswers } from './typed-answers.ts';

const numberField = buildFormField('number');
const textField = buildFormField('text');

async function listSavedAnswers(typed: TypedAnswers): Promise<unknown[]> {
  const savedAnswers: unknown[] = [];
  await typed.saveValidAnswers((_fieldId, answer) => Promise.resolve(void savedAnswers.push(answer)));
  return savedAnswers;
}

test('an invalid number holds back no other answer', async () => {
  const typed = createTypedAnswers();
  typed.typeText(numberField, '7,2');
  typed.typeText(textField, ' Fine ');

  expect(await listSavedAnswers(typed)).toEqual(['Fine']);
});

test('an answer is saved once', async () => {
  const typed = createTypedAnswers();
  typed.typeText(numberField, '0');

  expect([await listSavedAnswers(typed), await listSavedAnswers(typed)]).toEqual([[0], []]);
});

test('text typed during a save is saved by the next', async () => {
  const typed = createTypedAnswers();
  typed.typeText(textField, 'A');

  await typed.saveValidAnswers(() => Promise.resolve(typed.typeText(textField, 'AB')));

  expect(await listSavedAnswers(typed)).toEqual(['AB']);
});

test('an answer whose save failed is saved by the next', async () => {
  const typed = createTypedAnswers();
  typed.typeText(textField, 'A');

  await expect(typed.saveValidAnswers(() => Promise.reject(new Error('Disk full')))).rejects.toThrow('Disk full');

  expect(await listSavedAnswers(typed)).toEqual(['A']);
});

test('a trailing point stays on screen after its number is stored', async () => {
  const typed = createTypedAnswers();
  typed.typeText(numberField, '7.');
  await listSavedAnswers(typed);

  typed.receiveStoredAnswers({ [numberField.id]: 7 });

  expect(typed.state.getState()[numberField.id]?.text).toBe('7.');
});

test("another phone's answer replaces saved text", async () => {
  const typed = createTypedAnswers();
  typed.typeText(textField, 'Mine');
  await listSavedAnswers(typed);

  typed.receiveStoredAnswers({ [textField.id]: 'Theirs' });

  expect(typed.state.getState()).toEqual({});
});

test("another phone's answer leaves unsaved text", () => {
  const typed = createTypedAnswers();
  typed.typeText(textField, 'Mine');

  typed.receiveStoredAnswers({ [textField.id]: 'Theirs' });

  expect(typed.state.getState()[textField.id]?.text).toBe('Mine');
});
