body {
  max-width: 1400px;
  margin: 0 auto;
  padding: 20px;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 16px;
  margin-bottom: 20px;
}
.page-header .row-text {
  flex: 100 1 200px;
}
.page-header .field {
  flex: 1 1 260px;
}
.logo {
  display: grid;
  place-items: center;
  width: 52px;
  height: 52px;
  border-radius: 16px;
  background: var(--hero-gradient);
  color: var(--brass);
  font-size: 26px;
}

main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 20px 28px;
}
.banner {
  position: sticky;
  top: 12px;
  z-index: 1;
  grid-column: 1 / -1;
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--danger-container);
  color: var(--danger);
}

.column {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 20px;
}
.stack {
  display: grid;
  gap: 12px;
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
}
.row-text {
  display: grid;
  flex: 1;
  overflow-wrap: anywhere;
}
.card {
  padding: 16px;
  border: 1px solid var(--divider);
  border-radius: 20px;
  background: var(--surface);
}
.empty-state {
  margin-top: 12px;
  padding: 40px 24px;
  color: var(--muted-text);
  text-align: center;
  text-wrap: balance;
}

.scroll-list {
  display: grid;
  align-content: start;
  gap: 12px;
  max-height: max(640px, 100vh - 220px);
  margin-top: 12px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.device-group {
  padding-block: 0;
}
.device + .device {
  border-top: 1px solid var(--divider);
}
.device summary {
  padding: 12px 0;
  cursor: pointer;
}
.device [data-icon="chevron"] {
  color: var(--muted-text);
  transition: rotate 150ms;
}
.device[open] [data-icon="chevron"] {
  rotate: 180deg;
}
.device form {
  margin-bottom: 16px;
  padding: 12px;
  border-radius: 16px;
  background: var(--background);
}

.message-body {
  padding: 12px 14px;
  border-radius: 16px 16px 16px 4px;
  background: var(--subtle-fill);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

@media (width < 480px) {
  .device .badge {
    display: none;
  }
}

@media (width >= 760px) {
  main {
    grid-template-columns: 350px minmax(0, 1fr);
  }
  main > :last-child {
    grid-column: 1 / -1;
  }
}

@media (width >= 1160px) {
  main {
    grid-template-columns: 350px minmax(0, 5fr) minmax(0, 4fr);
  }
  main > :last-child {
    grid-column: auto;
  }
}
