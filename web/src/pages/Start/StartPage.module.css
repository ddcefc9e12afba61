.page {
  display: grid;
  gap: var(--space-lg);
  max-width: 1240px;
  margin: 0 auto;
  padding-top: var(--space-md);
}
.intro {
  display: grid;
  gap: var(--space-xxs);
}
.tools {
  display: grid;
  gap: var(--space-xs);
  margin: var(--space-sm) 0;
}

@media (min-width: 720px) {
  .page {
    gap: var(--space-xxl);
    padding-top: var(--space-xxl);
  }
  .intro h1 {
    font-size: 2.5rem;
    line-height: 1.1;
    letter-spacing: -0.035em;
  }
  .intro p {
    margin: var(--space-xxs) 0 var(--space-xs);
    font-size: 1.125rem;
    line-height: 1.45;
  }
}

@media (min-width: 1000px) {
  .page {
    grid-template-columns: 420px 1fr;
    gap: 72px;
    align-items: center;
    min-height: calc(100dvh - 2 * var(--header-height));
  }
  .intro {
    order: -1;
  }
  .intro h1 {
    font-size: 3.125rem;
  }
}
