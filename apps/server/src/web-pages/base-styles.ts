/** The app's design tokens, and the elements that every page uses. */
export const BASE_STYLES = /* css */ `
:root {
  color-scheme: light dark;
  --background: #f8f6f3; --surface: #ffffff; --text: #0f172a; --muted: #556578;
  --primary: #1e40af; --primary-container: #e8ecf8; --on-primary: #ffffff;
  --success: #047857; --success-container: #e3f4ee;
  --warning: #92400e; --warning-container: #fdf0d9;
  --danger: #b91c1c; --danger-container: #fce8e8;
  --neutral: #475569; --neutral-container: #eceef1;
  --divider: rgb(15 23 42 / 8%); --subtle-fill: rgb(15 23 42 / 5%); --outline: #c3cad5;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1220; --surface: #151f32; --text: #f1f5f9; --muted: #9aa8bd;
    --primary: #9db7ff; --primary-container: #1d2c52; --on-primary: #0b1220;
    --success: #5fd6a9; --success-container: #12352e;
    --warning: #f6c667; --warning-container: #3a2f17;
    --danger: #fca5a5; --danger-container: #3f1d24;
    --neutral: #b6c2d3; --neutral-container: #232e43;
    --divider: rgb(255 255 255 / 9%); --subtle-fill: rgb(255 255 255 / 7%); --outline: #43516a;
  }
}

* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: 100%; -webkit-tap-highlight-color: transparent; }
body {
  background: var(--background); color: var(--text);
  font: 400 0.9375rem/1.4 Inter, system-ui, sans-serif; overflow-wrap: anywhere;
}
main { max-width: 30rem; margin: 0 auto; padding: 20px 20px 40px; }
main, .stack { display: flex; flex-direction: column; gap: 12px; }
h1 { font-size: 1.625rem; line-height: 1.23; letter-spacing: -0.02em; text-wrap: balance; }
h2 { font-size: 1.0625rem; letter-spacing: -0.006em; }
h1, h2, h3, strong { font-weight: 600; }
p, blockquote { text-wrap: pretty; }
ul { list-style: none; }
a { color: var(--primary); }
button, input, select { font: inherit; color: inherit; }
button { border: 0; background: none; }
a, button, label, summary { cursor: pointer; touch-action: manipulation; }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }

.ionicon { flex: none; width: 20px; height: 20px; fill: currentColor; stroke: currentColor; }
.ionicon-fill-none { fill: none; }
.ionicon-stroke-width { stroke-width: 32px; }

.muted, .caption, .footnote { color: var(--muted); }
.caption, .footnote, .notice, .field-error { font-size: 0.8125rem; }
.footnote { padding: 0 12px; text-align: center; text-wrap: balance; }

/* A tone class overrides these colours, so it comes after them. */
.button { color: var(--on-primary); background: var(--primary); }
.tone-primary { color: var(--primary); background: var(--primary-container); }
.tone-success { color: var(--success); background: var(--success-container); }
.tone-warning { color: var(--warning); background: var(--warning-container); }
.tone-danger { color: var(--danger); background: var(--danger-container); }
.tone-neutral { color: var(--neutral); background: var(--neutral-container); }

.hero {
  display: grid; gap: 4px; padding: 22px; border-radius: 20px; color: #ffffff;
  background:
    radial-gradient(70% 130% at 100% 0, rgb(227 193 111 / 24%), transparent),
    linear-gradient(135deg, #14304d, #0a1a2e) #0a1a2e;
  box-shadow: 0 8px 20px rgb(10 26 46 / 22%), inset 0 0 0 1px rgb(255 255 255 / 7%);
}
.hero p { color: #cdd7f5; font-size: 0.8125rem; }
.hero .overline { font-size: 0.6875rem; font-weight: 600; letter-spacing: 0.07em; text-transform: uppercase; }
@media (max-width: 359px) {
  .hero h1 { font-size: 1.375rem; }
}

.card {
  padding: 16px; border: 1px solid var(--divider); border-radius: 20px;
  background: var(--surface); box-shadow: 0 1px 4px rgb(15 23 42 / 5%);
}
.card.stack { gap: 14px; }
.notice { display: flex; align-items: center; gap: 10px; padding: 10px 12px; border-radius: 14px; }
.notice .ionicon { width: 18px; height: 18px; }

.button, .text-button {
  display: flex; align-items: center; justify-content: center; gap: 8px; width: 100%;
  font-weight: 600; text-align: center; text-decoration: none;
}
.button { min-height: 52px; padding: 8px 20px; border-radius: 16px; font-size: 1rem; }
.text-button { min-height: 44px; color: var(--primary); font-size: 0.875rem; }
button:active, .button:active, .text-button:active { opacity: 0.8; }
@media (prefers-reduced-motion: no-preference) {
  button, .button { transition: transform 150ms; }
  button:enabled:active, .button:active { transform: scale(0.97); }
}

.field { position: relative; display: grid; gap: 6px; }
.field label { font-size: 0.8125rem; font-weight: 600; }
/* iOS zooms the page when a field with text under 16px takes focus. */
.field input, .field select {
  width: 100%; height: 3.25rem; padding: 0 14px; border: 1px solid var(--outline); border-radius: 14px;
  background: var(--surface); font-size: 1rem;
}
.field select { appearance: none; }
.field select + .ionicon { position: absolute; right: 14px; bottom: calc(1.625rem - 10px); pointer-events: none; }
.field [aria-invalid="true"] { border-color: var(--danger); }
.field-error { color: var(--danger); }

.message { align-items: center; padding: 16vh 12px 0; text-align: center; }
.message h1 { font-size: 1.25rem; }
.message .button { width: auto; min-width: 200px; margin-top: 8px; }
.halo {
  display: grid; place-items: center; width: 104px; height: 104px; margin: 22px 0 30px; border-radius: 50%;
  box-shadow: 0 0 0 22px var(--subtle-fill);
}
.halo .ionicon { width: 46px; height: 46px; }
`;
