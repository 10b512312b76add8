.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.spread {
  justify-content: space-between;
}

.grow {
  flex: 1 1 12rem;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(15rem, 100%), 1fr));
  gap: 12px;
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

.inset {
  display: grid;
  gap: 4px;
  padding: 12px;
  border-radius: 12px;
  background: var(--ground);
  font-size: 0.9375rem;
  list-style: none;
}

.empty {
  padding: 48px 16px;
  color: var(--secondary);
  text-align: center;
}

main {
  width: 100%;
  max-width: 56rem;
  margin-inline: auto;
  padding: 24px 16px 96px;
}

main.gate {
  max-width: 27rem;
  padding-top: 12vh;
}

header {
  display: grid;
  grid-template: 'brand account' 'nav nav' / 1fr auto;
  align-items: center;
  gap: 8px;
  padding: 12px 16px;
  border-bottom: 1px solid var(--border);
  background: var(--card);
}

.brand {
  grid-area: brand;
  font-weight: 800;
}

.account {
  grid-area: account;
}

nav {
  grid-area: nav;
  display: flex;
  flex-wrap: wrap;
  gap: 4px;

  a {
    display: flex;
    align-items: center;
    min-height: var(--touch);
    padding-inline: 10px;
    border-radius: 12px;
    color: var(--secondary);
    font-size: 1rem;
    text-decoration: none;
  }

  a:hover {
    background: var(--ground);
  }

  a[aria-current='page'] {
    background: var(--action-tint);
    color: var(--action-text);
    font-weight: 800;
  }
}

@media (min-width: 900px) {
  .desk {
    display: grid;
    grid-template-columns: 14rem minmax(0, 1fr);
  }

  header {
    position: sticky;
    top: 0;
    grid-template: 'brand' 'nav' 1fr 'account';
    align-items: start;
    gap: 24px;
    height: 100dvh;
    padding: 32px 16px 16px;
    overflow-y: auto;
    border-right: 1px solid var(--border);
    border-bottom: 0;
  }

  .brand {
    padding-left: 16px;
  }

  nav {
    flex-direction: column;

    a {
      padding-inline: 16px;
    }
  }

  main {
    padding: 32px 32px 96px;
  }
}
