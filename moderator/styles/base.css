/* The app's light palette. */
:root {
  --ground: #f5f6f2;
  --card: #ffffff;
  --sunken: #ecefe9;
  --border: #dfe3db;
  --track: #cdd4cb;
  --ink: #17241c;
  --secondary: #55645b;
  --on-fill: #ffffff;
  --action: #15803d;
  --action-text: #137337;
  --action-tint: #e2f2e6;
  --hot-text: #9a4508;
  --hot-tint: #fcefdd;
  --danger: #c81e1e;
  --danger-tint: #fdebea;
  --touch: 44px;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--ground);
  color: var(--ink);
  font:
    1rem/1.5 'Pretendard Variable',
    system-ui,
    sans-serif;
  word-break: keep-all;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.75rem;
  font-weight: 800;
}

h1::before {
  content: '';
  display: block;
  width: 24px;
  height: 4px;
  margin-bottom: 8px;
  border-radius: 2px;
  background: var(--action);
}

h2,
h3 {
  font-size: 1.0625rem;
}

article a {
  margin-block: -12px;
  padding-block: 12px;
}

a {
  color: var(--action-text);
  font-size: 0.875rem;
  font-weight: 600;
}

small,
.hint {
  color: var(--secondary);
  font-size: 0.875rem;
}

:focus-visible {
  outline: 2px solid var(--action);
  outline-offset: 2px;
}

.typed {
  white-space: pre-wrap;
}

.fault {
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 600;
}

.reason {
  color: var(--hot-text);
  font-size: 0.875rem;
  font-weight: 600;
}

.tag {
  padding: 2px 8px;
  border-radius: 999px;
  background: var(--sunken);
  color: var(--secondary);
  font-size: 0.8125rem;
  font-weight: 700;

  &.good {
    background: var(--action-tint);
    color: var(--action-text);
  }

  &.hot {
    background: var(--hot-tint);
    color: var(--hot-text);
  }

  &.danger {
    background: var(--danger-tint);
    color: var(--danger);
  }
}
