import { useRef, useState, type ReactElement } from 'react';

import { SCENARIO_NAMES } from '../scenarios/scenarioNames';
import { ControlGroup, SelectControl } from './Controls';
import { DeviceControls } from './DeviceControls';
import { formatPreviewQuery, writeOptionsToUrl, type PreviewOptions } from './previewOptions';

const PHONE_SIZES = {
  '320 × 568': { width: 320, height: 568 },
  '390 × 844': { width: 390, height: 844 },
  '430 × 932': { width: 430, height: 932 },
};
type PhoneSizeName = keyof typeof PHONE_SIZES;

const PHONE_SIZE_NAMES = Object.keys(PHONE_SIZES) as PhoneSizeName[];
const COLOR_SCHEMES = ['light', 'dark'];
const FONT_SCALES = ['1', '1.3', '1.5', '2'];
const LOCALES = ['en-US', 'en-GB', 'en-AU', 'de-DE', 'sv-SE', 'ja-JP'];

/** The app in a phone-sized iframe, beside the control panel. */
export function PreviewShell({ initialOptions }: { initialOptions: PreviewOptions }): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [options, setOptions] = useState(initialOptions);
  const [launchCount, setLaunchCount] = useState(0);
  const [sizeName, setSizeName] = useState<PhoneSizeName>('390 × 844');
  const [colorScheme, setColorScheme] = useState('light');

  function relaunchApp(changes: PreviewOptions): void {
    const nextOptions = { ...options, scenario: undefined, ...changes };
    writeOptionsToUrl(nextOptions);
    setOptions(nextOptions);
    setLaunchCount(launchCount + 1);
  }

  return (
    <main className="shell">
      {/* An iframe's color-scheme determines prefers-color-scheme inside it. */}
      <iframe
        key={launchCount}
        ref={frameRef}
        title="Tideover"
        src={location.pathname + formatPreviewQuery(options)}
        style={{ ...PHONE_SIZES[sizeName], colorScheme }}
      />
      <aside>
        <h1>Tideover preview</h1>
        <ControlGroup title="Replace the data with a scenario">
          <div className="buttons">
            {SCENARIO_NAMES.map((scenario) => (
              <button key={scenario} onClick={() => relaunchApp({ scenario })}>
                {scenario}
              </button>
            ))}
          </div>
        </ControlGroup>
        <ControlGroup title="Display">
          <SelectControl
            label="Size"
            value={sizeName}
            values={PHONE_SIZE_NAMES}
            onChange={setSizeName}
          />
          <SelectControl
            label="Appearance"
            value={colorScheme}
            values={COLOR_SCHEMES}
            onChange={setColorScheme}
          />
          <SelectControl
            label="Text size"
            value={options.fontScale ?? '1'}
            values={FONT_SCALES}
            onChange={(fontScale) => relaunchApp({ fontScale })}
          />
          <SelectControl
            label="Locale"
            value={options.locale ?? 'en-US'}
            values={LOCALES}
            onChange={(locale) => relaunchApp({ locale })}
          />
        </ControlGroup>
        <DeviceControls frameRef={frameRef} />
      </aside>
    </main>
  );
}
