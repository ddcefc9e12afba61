.row {
  display: flex;
  gap: var(--space-sm);
  align-items: center;
  padding: var(--space-sm) 0;
  border-bottom: 1px solid var(--color-divider);
}
.row:hover strong {
  text-decoration: underline;
}
.strip {
  flex: none;
  width: 72px;
  height: 44px;
  border-radius: var(--radius-control);
}
.text {
  display: grid;
  flex: 1;
  min-width: 0;
}
.text strong {
  font-weight: 600;
}
.text > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
