import { parseCodeInput } from './signIn';

test.each([
  ['spaces are dropped', ' 012 345 ', '', '012345'],
  ['surrounding text is dropped', 'Code: 012-345.', '', '012345'],
  ['Arabic-Indic digits are kept', '٠١٢٣٤٥', '', '٠١٢٣٤٥'],
  ['a pasted code replaces typed digits', '99 012 345', '99', '012345'],
  ['a seventh digit is ignored', '0123456', '012345', '012345'],
  ['a digit can be deleted', '01', '012', '01'],
])('%s', (_rule, text, previousCode, expectedCode) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});
