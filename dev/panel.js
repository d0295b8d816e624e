import { apiClient } from '../src/api/client';
import { useSessionStore } from '../src/store/session';

async function fetchJson(url) {
  const response = await fetch(url);
  return response.json();
}

function createTextElement(tagName, textContent) {
  return Object.assign(document.createElement(tagName), { textContent });
}

export async function showTestLogins({ serverUrl }) {
  const logins = await fetchJson(`${serverUrl}/dev/logins`).catch(() => []);
  for (const { phone, role, name } of logins) {
    document
      .getElementById('logins')
      .append(
        createTextElement('dt', phone.replace('+86', '')),
        createTextElement('dd', `${name}, ${role}`),
      );
  }
}

/** Shows each requested sign-in code where the phone would show its SMS, and links the console that lists them. */
export function showSignInCodes({ serverUrl }) {
  const banner = document.getElementById('sms');
  document.getElementById('console-link').href = `${serverUrl}/dev`;

  async function showCode({ phone }) {
    const { code } = await fetchJson(
      `${serverUrl}/dev/sms?${new URLSearchParams({ phone })}`,
    );
    Object.assign(banner, {
      textContent: `SMS: your code is ${code}`,
      hidden: false,
    });
  }

  apiClient.defaults.transformResponse.push(
    function detectCodeRequest(data, _headers, status) {
      if (this.url === '/auth/code' && status === 200) {
        showCode(JSON.parse(this.data));
      }
      return data;
    },
  );
  useSessionStore.subscribe(() => Object.assign(banner, { hidden: true }));
}
