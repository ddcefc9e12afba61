.group {
  padding: var(--space-sm) 0 var(--space-lg);
  border-top: 1px solid var(--color-divider);
}
.heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-bottom: var(--space-xs);
}
