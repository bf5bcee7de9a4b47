import type { EmergencyNumber } from '@/types/content';
import type { Contact, EvacuationRoute, MedicalCard } from '@/types/info';

import { EMPTY_FACT_TEXT, listMedicalFacts } from '../medicalFacts';
import { splitRouteSteps } from '../routeSteps';
import { html, repeatHtml, type Html } from './html';

const BLANK_LINE = html`<div class="blank-line"></div>`;

/** One paragraph per line of `text`. A line that ends in a colon is a heading. */
function renderLines(text: string): Html[] {
  return text
    .trim()
    .split('\n')
    .map((line) => {
      const className = line.trimEnd().endsWith(':') ? 'line line-heading' : 'line';
      return html`<p class="${className}" dir="auto">${line}</p>`;
    });
}

function renderBlankCell(label: string): Html {
  return html`<div class="blank-cell">
    <p class="label">${label}</p>
    ${BLANK_LINE}
  </div>`;
}

export function renderEmergencyNumbers(numbers: readonly EmergencyNumber[]): Html {
  const cells = numbers.map(
    ({ label, phone }) =>
      html`<div>
        <p class="label">${label}</p>
        <p class="number">${phone}</p>
      </div>`,
  );
  return html`<section class="emergency">
    ${cells.length > 0 ? cells : renderBlankCell('Emergency number')}
    ${cells.length <= 1 && renderBlankCell('Our address, to read out')}
  </section>`;
}

export function renderContacts(contacts: readonly Contact[]): Html {
  const rows = contacts.map(
    ({ name, relation, phone }) =>
      html`<div class="row">
        <p class="name" dir="auto">${name}</p>
        <p dir="auto">${relation}</p>
        <p class="phone">${phone}</p>
      </div>`,
  );
  return html`<section>
    <h2>Who to call</h2>
    ${rows.length > 0 ? rows : repeatHtml(BLANK_LINE, 4)}
  </section>`;
}

export function renderPlan(body: string): Html {
  return html`<section>
    <h2>Our plan</h2>
    ${body.trim() ? html`<div class="plan">${renderLines(body)}</div>` : repeatHtml(BLANK_LINE, 7)}
  </section>`;
}

function renderRoute(route: EvacuationRoute): Html {
  const steps = splitRouteSteps(route.steps).map((step) => html`<li dir="auto">${step}</li>`);
  return html`<div class="row">
    <p class="name" dir="auto">${route.name}</p>
    <ol>
      ${steps}
    </ol>
    <div>
      <p class="label">Meeting point</p>
      ${route.meetingPoint ? html`<p class="name" dir="auto">${route.meetingPoint}</p>` : BLANK_LINE}
    </div>
  </div>`;
}

export function renderRoutes(routes: readonly EvacuationRoute[]): Html {
  return html`<section>
    <h2>Routes and meeting points</h2>
    ${routes.length > 0 ? routes.map(renderRoute) : repeatHtml(BLANK_LINE, 5)}
  </section>`;
}

function renderMedicalCard(card: MedicalCard): Html {
  const facts = listMedicalFacts(card).map(
    ({ label, text }) =>
      html`<div class="fact">
        <p class="label">${label}</p>
        <div>${text ? renderLines(text) : html`<p class="muted">${EMPTY_FACT_TEXT}</p>`}</div>
      </div>`,
  );
  return html`<div class="row">
    <p class="name" dir="auto">${card.person}</p>
    <div>${facts}</div>
  </div>`;
}

export function renderMedicalCards(cards: readonly MedicalCard[]): Html {
  return html`<section>
    <h2>Medical cards</h2>
    ${cards.map(renderMedicalCard)}
  </section>`;
}
