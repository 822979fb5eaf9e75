/* global document */
import { describeStatus } from "./device-text.js";
import { renderOptions } from "./render-children.js";

const PROMPT = { label: "Type or paste a guest's code", tone: "" };
const ACCEPTED = { label: "Door opened", tone: "success" };
const REFUSED = { label: "Code refused", tone: "danger" };

/** Attaches the keypad's handlers and returns its render function. */
export function createKeypad(sendAction) {
  const form = document.getElementById("keypad");
  const { controls, lock: lockSelect, code: codeInput, result: resultOutput, backspace } = form.elements;
  let selectedLockPath = null;

  function showResult({ label, tone }) {
    resultOutput.value = label;
    resultOutput.dataset.tone = tone;
  }

  function setCode(text) {
    codeInput.value = text.replace(/\D/g, "");
    showResult(PROMPT);
  }

  for (const button of form.querySelectorAll("[data-digit]")) {
    button.addEventListener("click", () => setCode(codeInput.value + button.dataset.digit));
  }
  backspace.addEventListener("click", () => setCode(codeInput.value.slice(0, -1)));
  codeInput.addEventListener("input", () => setCode(codeInput.value));
  form.addEventListener("submit", async (event) => {
    event.preventDefault();
    const result = await sendAction("POST", `${lockSelect.value}/keypad`, { code: codeInput.value });
    if (result !== null) {
      codeInput.value = "";
      showResult(result.isAccepted ? ACCEPTED : REFUSED);
    }
  });

  return function renderKeypad({ devices }) {
    const locks = devices.filter((device) => device.type === "lock");
    renderOptions(
      lockSelect,
      locks.map((lock) => ({ label: `${lock.spaceName} · ${lock.name}`, value: lock.path })),
    );
    if (selectedLockPath !== lockSelect.value) {
      selectedLockPath = lockSelect.value;
      showResult(PROMPT);
    }
    const lock = locks.find(({ path }) => path === lockSelect.value);
    controls.disabled = lock === undefined;
    lockSelect.hidden = lock === undefined;
    document.getElementById("lock-status").textContent = formatLockStatus(lock);
  };
}

function formatLockStatus(lock) {
  if (lock === undefined) {
    return "No locks yet. Add one in the app.";
  }
  return `${describeStatus(lock).label} · holds ${lock.usedSlotCount} ${lock.usedSlotCount === 1 ? "code" : "codes"}`;
}
