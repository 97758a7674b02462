import { getAgeRefusal, isRefusalActive, parseBirthYear } from '../age';

const CURRENT_YEAR = 2030;

it.each(['', '17', '201', '2031', '1800'])(
  'rejects the birth year "%s"',
  text => {
    expect(parseBirthYear(text, CURRENT_YEAR)).toBeNull();
  },
);

it.each([{ birthYear: 2016 }, { birthYear: 2017, hasHadBirthday: true }])(
  'accepts %j',
  answer => {
    expect(getAgeRefusal(answer, CURRENT_YEAR)).toBeNull();
  },
);

it.each([
  [{ birthYear: 2017, hasHadBirthday: false }, 2031],
  [{ birthYear: 2018 }, 2031],
  [{ birthYear: 2022 }, 2035],
])('refuses %j until %i', (answer, expiryYear) => {
  const refusal = getAgeRefusal(answer, CURRENT_YEAR);

  expect(isRefusalActive(refusal, expiryYear - 1)).toBe(true);
  expect(isRefusalActive(refusal, expiryYear)).toBe(false);
});
