fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
button,
input,
select {
  color: inherit;
  font: inherit;
}

select,
input[type="number"],
input[type="search"] {
  width: 100%;
  height: 44px;
  padding: 0 14px;
  border: 1px solid var(--divider);
  border-radius: 14px;
  background: var(--surface);
  text-overflow: ellipsis;
}
::placeholder {
  color: var(--muted-text);
}

select {
  padding-right: 36px;
  appearance: none;
  background-image:
    linear-gradient(45deg, transparent 50%, currentColor 50%),
    linear-gradient(135deg, currentColor 50%, transparent 50%);
  background-position:
    right 21px center,
    right 16px center;
  background-size: 5px 5px;
  background-repeat: no-repeat;
  font-weight: 600;
  cursor: pointer;
}
option {
  background: var(--surface);
}

button {
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 16px;
  background: var(--primary-container);
  color: var(--primary);
  font-size: 13px;
  font-weight: 600;
  cursor: pointer;
  transition: scale 150ms;
}
button:active {
  scale: 0.97;
}
button:disabled {
  opacity: 0.5;
  cursor: default;
}

[role="switch"] {
  flex: none;
  width: 50px;
  height: 30px;
  padding: 2px;
  border-radius: 15px;
  appearance: none;
  background: var(--muted-text);
  cursor: pointer;
  transition: background 150ms;
}
[role="switch"]::before {
  content: "";
  display: block;
  width: 26px;
  height: 26px;
  border-radius: 50%;
  background: var(--surface);
  transition: translate 150ms;
}
[role="switch"]:checked {
  background: var(--primary);
}
[role="switch"]:checked::before {
  translate: 20px;
}

.segments {
  display: flex;
  border-radius: 14px;
  background: var(--subtle-fill);
}
.segments label {
  position: relative;
  display: flex;
  flex: 1 1 auto;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 44px;
  border: 3px solid transparent;
  border-radius: 14px;
  color: var(--muted-text);
  font-size: 13px;
  font-weight: 600;
}
.segments label:has(:checked) {
  background: light-dark(var(--surface), var(--background)) padding-box;
  color: var(--text);
}
.segments input {
  position: absolute;
  inset: -3px;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}

.field {
  display: grid;
}
.field .caption {
  margin-bottom: 6px;
}
.control-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.control-row > * {
  flex: 1 1 110px;
}

.badge {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 12px;
  background: var(--primary-container);
  color: var(--primary);
  font-size: 20px;
}
.pill {
  flex: none;
  padding: 3px 10px;
  border-radius: 12px;
  font-size: 12px;
  font-weight: 600;
  line-height: 18px;
}
