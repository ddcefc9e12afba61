/* Without `overflow-anchor`, the browser would keep this in view and scroll past the new page. */
.more {
  display: grid;
  gap: var(--space-sm);
  max-width: 360px;
  margin: var(--space-xl) auto 0;
  text-align: center;
  overflow-anchor: none;
}
