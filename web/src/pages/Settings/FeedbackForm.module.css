.footer {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xs) var(--space-md);
  align-items: center;
  margin-top: var(--space-sm);
}
.footer p {
  color: var(--color-accent);
  font: var(--font-card-title);
  font-weight: 500;
}

@media (max-width: 719px) {
  .footer button {
    width: 100%;
  }
}
