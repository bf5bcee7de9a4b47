/** The window width from which the control panel appears beside the app. */
export const MIN_SHELL_WIDTH = 800;

const OPTION_NAMES = ['scenario', 'locale', 'now', 'fontScale', 'relay'] as const;

/** The preview's URL parameters, described in docs/development.md. */
export type PreviewOptions = Partial<Record<(typeof OPTION_NAMES)[number], string>>;

export function formatPreviewQuery(options: PreviewOptions): string {
  const params = new URLSearchParams();
  for (const name of OPTION_NAMES) {
    const value = options[name];
    if (value) params.set(name, value);
  }
  return params.size > 0 ? `?${params}` : '';
}

/** Omits `scenario`, so that a reload keeps the stored data instead of seeding it again. */
export function writeOptionsToUrl(options: PreviewOptions): void {
  const query = formatPreviewQuery({ ...options, scenario: undefined });
  history.replaceState(null, '', location.pathname + query);
}

/** Reads the options from the page's URL and removes `scenario` from it. */
export function consumePreviewOptions(): PreviewOptions {
  const options: PreviewOptions = Object.fromEntries(new URLSearchParams(location.search));
  writeOptionsToUrl(options);
  return options;
}
