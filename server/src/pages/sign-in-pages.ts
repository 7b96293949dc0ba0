import { html } from 'hono/html';
import type { Markup, Page } from './layout';
import type { Messages } from './messages/en';

export interface FormState {
  /** The authorization request, which every link carries along. */
  query: string;
  typed?: Record<string, string>;
  error?: { code: keyof Messages['errors']; field?: string };
}

interface Field {
  name: 'username' | 'password' | 'recoveryCode';
  label: string;
  autocomplete: string;
  hint?: string;
}

function field(text: Messages, { typed, error }: FormState, { name, label, autocomplete, hint }: Field) {
  const problem = error?.field === name ? text.errors[error.code] : undefined;
  const isPassword = name === 'password';
  return html`<div class="field">
    <label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      type="${isPassword ? 'password' : 'text'}"
      value="${typed?.[name]}"
      autocomplete="${autocomplete}"
      autocapitalize="none"
      autocorrect="off"
      spellcheck="false"
      required
      aria-invalid="${String(Boolean(problem))}"
      aria-describedby="${name}-note"
      ${problem && 'autofocus'}
    />
    <p id="${name}-note" class="${problem ? 'error' : 'hint'}">${problem ?? hint}</p>
    ${isPassword ? html`<label class="reveal"><input type="checkbox" id="reveal" />${text.showPassword}</label>` : ''}
  </div>`;
}

function form(text: Messages, state: FormState, submit: string, fields: Field[]): Markup {
  const { error } = state;
  const username: Field = { name: 'username', label: text.username, autocomplete: 'username' };
  return html`<form method="post" novalidate>
    ${error && !error.field ? html`<p class="notice error" role="alert">${text.errors[error.code]}</p>` : ''}
    ${[username, ...fields].map((each) => field(text, state, each))}
    <button class="button">${submit}</button>
  </form>`;
}

export const signInPage = (text: Messages, state: FormState): Page => ({
  ...text.signIn,
  body: html`${form(text, state, text.signIn.submit, [
      { name: 'password', label: text.password, autocomplete: 'current-password' },
    ])}
    <a class="button outline" href="/auth/sign-up?${state.query}">${text.signIn.other}</a>
    <a class="button plain" href="/auth/recover?${state.query}">${text.signIn.forgot}</a>`,
});

const backToSignIn = (label: string, { query }: FormState) =>
  html`<a class="button plain" href="/auth/authorize?${query}">${label}</a>`;

export const signUpPage = (text: Messages, state: FormState): Page => ({
  ...text.signUp,
  body: html`${form(text, state, text.signUp.submit, [
    { name: 'password', label: text.password, autocomplete: 'new-password', hint: text.passwordHint },
  ])}
  ${backToSignIn(text.signUp.other, state)}`,
});

export const recoverPage = (text: Messages, state: FormState): Page => ({
  ...text.recover,
  body: html`${form(text, state, text.recover.submit, [
    { name: 'recoveryCode', label: text.recover.code, autocomplete: 'off', hint: text.recover.codeHint },
    { name: 'password', label: text.recover.password, autocomplete: 'new-password', hint: text.passwordHint },
  ])}
  ${backToSignIn(text.recover.other, state)}`,
});

export const recoveryCodePage = (text: Messages, recoveryCode: string, appAddress: string): Page => ({
  ...text.recoveryCode,
  body: html`<p class="code"><code>${recoveryCode}</code></p>
    <p class="notice">${text.recoveryCode.once}</p>
    <a class="button" href="${appAddress}">${text.recoveryCode.submit}</a>`,
});
