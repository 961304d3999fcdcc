import { isBackupFileName } from './backupFormat';

test.each([
  ['a.yonday', true],
  ['a.YONDAY (1)', true],
  ['a.yonday.bin', true],
  ['a.yonday.csv', false],
  ['yonday-2027-01-10.ics', false],
])('isBackupFileName("%s") is %s', (fileName, expected) => {
  expect(isBackupFileName(fileName)).toBe(expected);
});
