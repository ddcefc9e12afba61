"""Measures a product's color from its photo. docs/product-color.md describes the method."""
