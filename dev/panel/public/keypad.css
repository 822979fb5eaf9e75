.keypad {
  color-scheme: dark;
  padding: 20px;
  border: 1px solid var(--divider);
  border-radius: 20px;
  background:
    radial-gradient(circle at top right, rgb(227 193 111 / 20%), transparent 45%) border-box,
    var(--keycode-gradient) border-box;
  box-shadow: 0 12px 24px rgb(10 26 46 / 22%);
  color: var(--text);
  text-align: center;
}
.keypad fieldset {
  display: grid;
  gap: 12px;
}
.keypad select {
  background-color: var(--subtle-fill);
}

.keypad input {
  width: 100%;
  height: 52px;
  border: 0;
  border-radius: 14px;
  background: none;
  color: var(--brass);
  font-size: 38px;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.16em;
  text-align: center;
}
.keypad output {
  justify-self: center;
  padding: 4px 14px;
  border-radius: 14px;
  font-size: 13px;
  font-weight: 600;
}

.keys {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
}
.keys button {
  display: grid;
  place-items: center;
  height: 52px;
  background: var(--subtle-fill);
  color: var(--text);
  font-size: 22px;
}
.keys button:hover {
  background: var(--divider);
}
.keys button[type="submit"] {
  background: var(--brass);
  color: var(--navy);
}
