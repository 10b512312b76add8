button,
input,
select,
textarea {
  min-height: var(--touch);
  padding: 8px 12px;
  border: 1px solid var(--track);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
  font: inherit;
}

input,
textarea {
  width: 100%;
  min-width: 0;
  resize: vertical;

  &[aria-invalid='true'] {
    border-color: var(--danger);
    outline-color: var(--danger);
  }
}

label {
  font-size: 0.875rem;
  font-weight: 600;
}

button {
  padding-inline: 16px;
  font-size: 0.9375rem;
  font-weight: 700;
  white-space: nowrap;
  cursor: pointer;

  &:hover:enabled {
    filter: brightness(0.96);
  }

  &:active:enabled {
    scale: 0.97;
  }

  &:disabled {
    opacity: 0.5;
    cursor: default;
  }

  &.main {
    border-color: var(--action);
    background: var(--action);
    color: var(--on-fill);
  }

  &.danger {
    color: var(--danger);
  }

  &.chip {
    border-radius: 999px;
  }

  &[aria-pressed='true'] {
    border-color: var(--ink);
    background: var(--ink);
    color: var(--on-fill);
  }
}

.field {
  display: grid;
  align-content: start;
  gap: 4px;
}

.search {
  display: flex;
  flex: 0 1 22rem;
  gap: 8px;
}

.toast {
  position: fixed;
  inset: auto 16px 24px;
  display: flex;
  align-items: center;
  gap: 12px;
  width: fit-content;
  margin-inline: auto;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--ink);
  color: var(--on-fill);
  font-weight: 600;
  pointer-events: none;

  &.failed {
    pointer-events: auto;
    background: var(--danger);
  }

  button {
    color: var(--ink);
  }
}
