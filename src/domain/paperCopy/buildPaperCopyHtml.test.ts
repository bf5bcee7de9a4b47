import * as fc from 'fast-check';

import {
  buildContact,
  buildHousehold,
  buildMedicalCard,
  buildRoute,
  TODAY,
} from '../../../test/support/builders';
import { createFormatter } from '../formatter';
import { buildPaperCopyHtml } from './buildPaperCopyHtml';

function buildDocument(info = {}, options = {}) {
  return buildPaperCopyHtml(
    {
      household: buildHousehold(),
      emergencyNumbers: [{ label: 'Emergency', phone: '911' }],
      contacts: [buildContact()],
      planBody: 'Keep the fridge shut.',
      routes: [buildRoute()],
      medicalCards: [buildMedicalCard()],
      ...info,
    },
    { hasMedicalCards: true, hasWalletCards: true, today: TODAY, ...options },
    createFormatter('en-US', 'metric'),
  );
}

function buildDocumentWithTextInEveryField(text: string) {
  return buildDocument({
    contacts: [buildContact({ name: text, relation: text, phone: text })],
    planBody: text,
    routes: [buildRoute({ name: text, steps: text, meetingPoint: text })],
    medicalCards: [
      buildMedicalCard({
        person: text,
        bloodType: text,
        allergies: text,
        medications: text,
        conditions: text,
      }),
    ],
  });
}

const removeTextNodes = (markup: string) => markup.replace(/>[^<>&"']*(&#\d+;[^<>&"']*)*</g, '><');
const getWalletMarkup = (markup: string) => markup.split('<h2>Wallet cards</h2>')[1];
const countWalletCards = (markup: string) => markup.match(/class="card"/g)?.length ?? 0;

it.each([
  '911',
  'Grandma',
  '555 0142',
  'Keep the fridge shut.',
  'Left on Mill Road.',
  'School gate',
  'Penicillin',
  'January 11, 2027',
  'follow your local authorities',
])('has "%s" on the sheet', (text) => {
  expect(buildDocument({}, { hasWalletCards: false })).toContain(text);
});

it('has no medical data unless it is chosen', () => {
  expect(buildDocument({}, { hasMedicalCards: false })).not.toMatch(/Maya|Penicillin|Asthma/);
});

it('keeps the same elements and attributes for any user text', () => {
  const fragment = fc.constantFrom('<script>', '</p>', '<img src=x>', '<!--', '"', "'", '&lt;');
  const userText = fc
    .array(fc.oneof(fragment, fc.string({ maxLength: 10 })), { maxLength: 7 })
    .map((fragments) => `a${fragments.join('')}z`);
  const expectedStructure = removeTextNodes(buildDocumentWithTextInEveryField('plain'));

  fc.assert(
    fc.property(userText, (text) => {
      expect(removeTextNodes(buildDocumentWithTextInEveryField(text))).toBe(expectedStructure);
    }),
  );
});

it('refers to no external resource', () => {
  expect(buildDocument()).not.toMatch(/https?:|url\(|src=|href=|@import|<script/);
});

it('has ruled lines in place of an empty section', () => {
  expect(buildDocument({ planBody: ' ' })).toMatch(/Our plan<\/h2>\s*<div class="blank-line">/);
});

it('shows a blank medical field as not recorded', () => {
  const medicalCards = [buildMedicalCard({ allergies: '' })];

  expect(buildDocument({ medicalCards })).toContain('Not recorded');
});

describe('wallet cards', () => {
  it.each([
    ['one per member and one per medical card', {}, {}, 4],
    ['at most eight for members', { household: buildHousehold({ adults: 20 }) }, {}, 9],
    ['none when they are not chosen', {}, { hasWalletCards: false }, 0],
  ])('has %s', (_title, info, options, expectedCount) => {
    expect(countWalletCards(buildDocument(info, options))).toBe(expectedCount);
  });

  it('lists only the first four contacts', () => {
    const contacts = ['A', 'B', 'C', 'D', 'E'].map((name) => buildContact({ name }));

    expect(getWalletMarkup(buildDocument({ contacts }))).not.toContain('<b>E</b>');
  });

  it('truncates long medical text before a dose, not inside it', () => {
    const medications = `${'a'.repeat(67)} 500 mg ${'b'.repeat(40)}`;

    const markup = buildDocument({ medicalCards: [buildMedicalCard({ medications })] });

    expect(getWalletMarkup(markup)).toContain('a… <b>More on the full sheet.</b>');
  });
});
