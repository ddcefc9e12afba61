.section,
.content {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-sm);
}
.section {
  padding: clamp(20px, 2.4vw, 32px) 0;
  border-top: 1px solid var(--color-divider);
}
.content > [role='status'] {
  margin: 0;
}
.description {
  composes: secondary from global;
  margin-top: 2px;
}

@media (min-width: 720px) {
  .section {
    grid-template-columns: minmax(0, 1fr) minmax(0, 2fr);
    gap: 40px;
  }
}
