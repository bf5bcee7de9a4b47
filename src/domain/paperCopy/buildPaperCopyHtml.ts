import { DISCLAIMER } from '@/content/disclaimer';

import type { Formatter } from '../formatter';
import { describeHousehold } from '../householdText';
import { html } from './html';
import type { HouseholdInfo, PaperCopyOptions } from './paperCopyContent';
import {
  renderContacts,
  renderEmergencyNumbers,
  renderMedicalCards,
  renderPlan,
  renderRoutes,
} from './sheetSections';
import { SHEET_STYLES } from './sheetStyles';
import { renderWalletCards } from './walletCards';
import { WALLET_STYLES } from './walletStyles';

/** A self-contained document for A4 or Letter. An empty section has ruled lines to write on. */
export function buildPaperCopyHtml(
  info: HouseholdInfo,
  { hasMedicalCards, hasWalletCards, today }: PaperCopyOptions,
  formatter: Formatter,
): string {
  const medicalCards = hasMedicalCards ? info.medicalCards : [];

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Household emergency sheet</title>
        ${SHEET_STYLES} ${WALLET_STYLES}
      </head>
      <body>
        <header>
          <div>
            <h1>Household emergency sheet</h1>
            <p class="muted">${describeHousehold(info.household, formatter)}</p>
          </div>
          <div class="date">
            <p class="label">Printed</p>
            <p>${formatter.formatDate(today)}</p>
          </div>
        </header>
        ${renderEmergencyNumbers(info.emergencyNumbers)} ${renderContacts(info.contacts)}
        ${renderPlan(info.planBody)} ${renderRoutes(info.routes)}
        ${medicalCards.length > 0 && renderMedicalCards(medicalCards)}
        <footer class="muted">${DISCLAIMER}</footer>
        ${hasWalletCards && renderWalletCards({ ...info, medicalCards })}
      </body>
    </html>`.markup;
}
