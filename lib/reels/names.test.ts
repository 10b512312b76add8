import fc from 'fast-check';
import { withNames } from './names';

const person = (nameKo: string) => ({ id: nameKo, name: 'Someone', nameKo });
const linked = (text: string, ...names: string[]) =>
  withNames(text, names.map(person))
    .map((run) => (run.person ? `<${run.text}>` : run.text))
    .join('');

test('a name is found in full or by its own part, and never inside a word', () => {
  expect(linked('첼시가 마라 퀼런을 영입했다. 퀼런은', '마라 퀼런')).toBe(
    '첼시가 <마라 퀼런>을 영입했다. 퀼런은',
  );
  expect(linked('테퀼런과 퀼런의 대결', '마라 퀼런')).toBe('테퀼런과 <퀼런>의 대결');
  expect(linked('퀼런 형제, 오언은 남는다', '마라 퀼런', '오언 퀼런')).toBe(
    '퀼런 형제, <오언>은 남는다',
  );
});

test('the runs always spell the text', () => {
  const words = fc.stringMatching(/^[가나다 ]{1,12}$/);
  fc.assert(
    fc.property(words, fc.array(words, { maxLength: 3 }), (text, names) => {
      expect(linked(text, ...names).replace(/[<>]/g, '')).toBe(text);
    }),
    { seed: 2 },
  );
});
