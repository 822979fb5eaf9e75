:root {
  color-scheme: light dark;
  --background: light-dark(#f8f6f3, #0b1220);
  --surface: light-dark(#ffffff, #151f32);
  --text: light-dark(#0f172a, #f1f5f9);
  --muted-text: light-dark(#556578, #9aa8bd);
  --primary: light-dark(#1e40af, #9db7ff);
  --primary-container: light-dark(#e8ecf8, #1d2c52);
  --success: light-dark(#047857, #5fd6a9);
  --success-container: light-dark(#e3f4ee, #12352e);
  --warning: light-dark(#92400e, #f6c667);
  --warning-container: light-dark(#fdf0d9, #3a2f17);
  --danger: light-dark(#b91c1c, #fca5a5);
  --danger-container: light-dark(#fce8e8, #3f1d24);
  --neutral: light-dark(#475569, #b6c2d3);
  --neutral-container: light-dark(#eceef1, #232e43);
  --divider: light-dark(rgb(15 23 42 / 8%), rgb(255 255 255 / 9%));
  --subtle-fill: light-dark(rgb(15 23 42 / 5%), rgb(255 255 255 / 7%));
  --brass: #e3c16f;
  --navy: #0a1a2e;
  --hero-gradient: linear-gradient(140deg, #1e40af, #12265f);
  --keycode-gradient: linear-gradient(150deg, #14304d, var(--navy));
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    15px/21px Inter,
    sans-serif;
}
h1 {
  font-size: 26px;
  line-height: 32px;
  letter-spacing: -0.02em;
}
h2 {
  margin-bottom: 12px;
  font-size: 17px;
  font-weight: 600;
  line-height: 24px;
}
strong {
  font-weight: 600;
}
a {
  color: var(--primary);
}

.caption {
  color: var(--muted-text);
  font-size: 13px;
  line-height: 18px;
}
.overline {
  margin-bottom: 6px;
  padding: 0;
  color: var(--muted-text);
  font-size: 11px;
  font-weight: 600;
  line-height: 16px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

[data-tone="primary"] {
  background: var(--primary-container);
  color: var(--primary);
}
[data-tone="success"] {
  background: var(--success-container);
  color: var(--success);
}
[data-tone="warning"] {
  background: var(--warning-container);
  color: var(--warning);
}
[data-tone="danger"] {
  background: var(--danger-container);
  color: var(--danger);
}
[data-tone="neutral"] {
  background: var(--neutral-container);
  color: var(--neutral);
}

.icon {
  display: block;
  flex: none;
  width: 1em;
  height: 1em;
  background: currentColor;
  mask-size: contain;
}
[data-icon="key"] {
  mask-image: url("/icons/key.svg");
}
[data-icon="lock"] {
  mask-image: url("/icons/lock.svg");
}
[data-icon="thermostat"] {
  mask-image: url("/icons/thermostat.svg");
}
[data-icon="light"] {
  mask-image: url("/icons/light.svg");
}
[data-icon="ac"] {
  mask-image: url("/icons/ac.svg");
}
[data-icon="socket"] {
  mask-image: url("/icons/socket.svg");
}
[data-icon="sms"] {
  mask-image: url("/icons/sms.svg");
}
[data-icon="emails"] {
  mask-image: url("/icons/emails.svg");
}
[data-icon="backspace"] {
  mask-image: url("/icons/backspace.svg");
}
[data-icon="checkmark"] {
  mask-image: url("/icons/checkmark.svg");
}
[data-icon="chevron"] {
  mask-image: url("/icons/chevron.svg");
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before {
    transition: none !important;
  }
}
