.navigation {
  display: flex;
}

.link {
  display: flex;
  align-items: center;
  justify-content: center;
  color: var(--color-text-secondary);
  outline-offset: -4px;
}

.link:hover {
  color: var(--color-text);
}
.link[aria-current] {
  color: var(--color-accent);
}

@media (max-width: 719px) {
  .navigation {
    position: fixed;
    inset: auto 0 0;
    height: var(--tab-bar-height);
    padding-bottom: env(safe-area-inset-bottom);
    border-top: 1px solid var(--color-divider);
    background: var(--color-surface);
  }

  .link {
    flex: 1;
    flex-direction: column;
    gap: 2px;
    font: var(--font-caption);
    font-weight: 500;
  }
}

@media (min-width: 720px) {
  .navigation {
    align-self: stretch;
  }
  .link {
    padding: 0 var(--space-md);
    font-weight: 500;
  }
  .link[aria-current] {
    box-shadow: inset 0 -2px var(--color-accent);
  }
  .link svg {
    display: none;
  }
}
