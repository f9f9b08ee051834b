import escapeHtml from 'escape-html';

const STYLES = `
  :root { color-scheme: light dark; font: 16px/1.4 system-ui, sans-serif; }
  body { margin: 0; padding: 16px; }
  main { max-width: 640px; margin: 0 auto; }
  .notice { padding: 8px 12px; border: 1px dashed; border-radius: 6px; }
  label { display: block; margin: 12px 0 4px; font-weight: 600; }
  input, select, button { box-sizing: border-box; min-height: 44px; padding: 0 12px; font: inherit; }
  input { width: 100%; }
  button { margin: 12px 8px 0 0; cursor: pointer; }`;

/** `bodyHtml` is inserted as is: escape every value in it. */
export function renderSimulatorPage(title: string, bodyHtml: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,"><title>${escapeHtml(title)}</title><style>${STYLES}</style>
<main><p class="notice">This is Soldbell's marketplace simulator, not Amazon.</p>
<h1>${escapeHtml(title)}</h1>${bodyHtml}</main></html>`;
}
