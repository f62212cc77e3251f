import { describeLimits } from './contract/limits';
import { describeMarks } from './contract/marks';
import { describeRows } from './contract/rows';
import { realSubject, standInSubject, type Subject } from './contract/subjects';

describe.each([
  ['the stand-in', standInSubject],
  ['the real server', realSubject],
])('%s', (_name, start) => {
  let subject: Subject;
  beforeAll(async () => {
    subject = await start();
  });
  afterAll(() => subject?.stop());

  describeRows(() => subject);
  describeMarks(() => subject);
  describeLimits(() => subject);
});
