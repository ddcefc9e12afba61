.source {
  border-radius: var(--radius-control);
}
.source[data-dragging='true'] {
  background: var(--color-accent-tint);
  outline: 2px dashed var(--color-accent);
  outline-offset: 4px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xs);
  margin-top: var(--space-sm);
}
.actions > * {
  flex: 1;
  padding: 0 var(--space-sm);
  white-space: nowrap;
}

.dropHint {
  composes: caption from global;
  margin-top: var(--space-xs);
  text-align: center;
}

@media (hover: none) {
  .dropHint {
    display: none;
  }
}
