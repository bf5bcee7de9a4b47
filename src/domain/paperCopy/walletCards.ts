import type { Contact, MedicalCard } from '@/types/info';

import { EMPTY_FACT_TEXT, joinLines, listMedicalFacts } from '../medicalFacts';
import { html, repeatHtml, type Html } from './html';
import type { HouseholdInfo } from './paperCopyContent';

/** Two columns of four fill one page. */
const MAX_CONTACT_CARD_COUNT = 8;
const CONTACTS_PER_CARD = 4;
const MEETING_POINTS_PER_CARD = 2;
/** In code points: about three lines on a card. */
const MAX_FACT_LENGTH = 100;
const TRUNCATED_FACT_LENGTH = 70;

const BLANK_ROW = html`<div class="card-row"></div>`;

/** Truncates between words, so that a dose of 500 cannot become 50, and marks the omission. */
function renderFactText(text: string): Html {
  const codePoints = Array.from(joinLines(text));
  if (codePoints.length <= MAX_FACT_LENGTH) return html`${joinLines(text) || EMPTY_FACT_TEXT}`;

  const wholeWords = codePoints
    .slice(0, TRUNCATED_FACT_LENGTH)
    .join('')
    .replace(/\s\S*$/, '');
  return html`${wholeWords}… <b>More on the full sheet.</b>`;
}

function renderContactRow({ name, relation, phone }: Contact): Html {
  return html`<div class="card-row">
    <p class="card-contact"><b>${name}</b> ${relation && `· ${relation}`}</p>
    <p class="card-phone">${phone}</p>
  </div>`;
}

function renderContactCard({ emergencyNumbers, contacts, routes }: HouseholdInfo): Html {
  const [emergencyNumber] = emergencyNumbers;
  const contactRows = contacts.slice(0, CONTACTS_PER_CARD).map(renderContactRow);
  const meetingPoints = [...new Set(routes.map((route) => route.meetingPoint))]
    .filter((meetingPoint) => meetingPoint !== '')
    .slice(0, MEETING_POINTS_PER_CARD)
    .map((meetingPoint) => html`<p dir="auto">${meetingPoint}</p>`);

  return html`<div class="card">
    <div class="card-header">
      <p class="card-title">Who to call</p>
      <p class="label">${emergencyNumber?.label ?? 'Emergency'}</p>
      <p class="card-figure">${emergencyNumber?.phone ?? '______'}</p>
    </div>
    ${contactRows} ${repeatHtml(BLANK_ROW, CONTACTS_PER_CARD - contactRows.length)}
    <div class="card-meeting">
      <p class="label">Meet at</p>
      <div>${meetingPoints.length > 0 ? meetingPoints : BLANK_ROW}</div>
    </div>
  </div>`;
}

function renderMedicalCard(card: MedicalCard): Html {
  const facts = listMedicalFacts(card)
    .filter(({ field }) => field !== 'bloodType')
    .map(
      ({ label, text }) =>
        html`<div class="card-fact">
          <p class="label">${label}</p>
          <p dir="auto">${renderFactText(text)}</p>
        </div>`,
    );
  const bloodType = card.bloodType
    ? html`<p class="label">Blood type</p>
        <p class="card-figure">${card.bloodType}</p>`
    : html`<p class="label">Medical card</p>`;

  return html`<div class="card">
    <div class="card-header">
      <p class="card-title" dir="auto">${card.person}</p>
      ${bloodType}
    </div>
    ${facts}
  </div>`;
}

/** One contact card per household member, then one card per entry of `info.medicalCards`. */
export function renderWalletCards(info: HouseholdInfo): Html {
  const memberCount = info.household.adults + info.household.children;
  const contactCardCount = Math.min(memberCount, MAX_CONTACT_CARD_COUNT);

  return html`<section class="wallet">
    <h2>Wallet cards</h2>
    <p class="instructions muted">
      Print single-sided at 100%, then cut along the dashed lines. Each card is about the size of a
      bank card.
    </p>
    <div class="cards">
      ${repeatHtml(renderContactCard(info), contactCardCount)}
      ${info.medicalCards.map(renderMedicalCard)}
    </div>
  </section>`;
}
