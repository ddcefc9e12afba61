.heading {
  display: flex;
  gap: var(--space-sm);
  align-items: center;
  margin: var(--space-xxs) 0 var(--space-sm);
}
.names {
  flex: 1;
}

/* From this width the harmonies stand beside the grid. */
@media (min-width: 1100px) {
  .harmoniesButton {
    display: none;
  }
}
