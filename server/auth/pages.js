import { readFileSync } from 'node:fs';

const STYLES = readFileSync(new URL('pages.css', import.meta.url), 'utf8');

const FIELDS = {
  name: { label: 'Name', attributes: 'autocomplete="name"' },
  email: { label: 'E-mail address', attributes: 'type="email" autocomplete="email"' },
  access_code: {
    label: 'Access code',
    attributes: 'autocomplete="off" autocapitalize="none" spellcheck="false"',
    hint: 'It is at the end of the link that the server prints.',
  },
};

const asText = (text) => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

const page = (heading, content) => `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${heading} – Expiry Tracker</title>
    <link rel="icon" href="data:,">
    <style>${STYLES}</style>
  </head>
  <body>
    <main>
      <p class="wordmark">Expiry Tracker</p>
      <div class="card"><h1>${heading}</h1>${content}</div>
    </main>
  </body>
</html>`;

const hiddenField = ([name, value]) => `<input type="hidden" name="${name}" value="${asText(value)}">`;

function field(name, { value = '', problem, isFocused }) {
  const { label, attributes, hint } = FIELDS[name];
  const notes = [
    problem && `<p class="problem" role="alert">${problem}</p>`,
    hint && `<p class="note">${hint}</p>`,
  ];
  return `<label for="${name}">${label}</label>
    <input id="${name}" name="${name}" value="${asText(value)}" aria-describedby="${name}-notes" required
      ${attributes} ${problem ? 'aria-invalid="true"' : ''} ${isFocused ? 'autofocus' : ''}>
    <div id="${name}-notes">${notes.filter(Boolean).join('')}</div>`;
}

export function localSignInPage({ appRequest, values, hasAccess, problems }) {
  const carried = hasAccess ? { ...appRequest, access_code: values.access_code } : appRequest;
  const asked = Object.keys(FIELDS).filter((name) => !(name in carried));
  const focused = asked.find((name) => problems[name]) ?? asked[0];
  const fields = asked.map((name) =>
    field(name, { value: values[name], problem: problems[name], isFocused: name === focused }),
  );
  return page(
    'Local sign-in',
    `<p class="note">Google sign-in is not set up on this server. Use the same address on every device to reach
      the same items. No e-mail is sent.</p>
    <form method="post" action="/auth/local" novalidate>
      ${Object.entries(carried).map(hiddenField).join('')}
      ${fields.join('')}
      <button>Sign in</button>
    </form>`,
  );
}

export const problemPage = (message) =>
  page(
    'Couldn’t sign in',
    `<p class="problem">${asText(message)}</p><p class="note">Close this page and try again from the app.</p>`,
  );

export const sendPage = (reply, html) => reply.type('text/html; charset=utf-8').send(html);
