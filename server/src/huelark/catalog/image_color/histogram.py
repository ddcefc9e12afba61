"""A sparse color histogram in which the lit and shaded parts of one material are neighbors."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from huelark.catalog.image_color.photo import FloatArray, Mask

# Shading multiplies L* + 16, a* and b* by one factor. A larger offset damps noise near black.
_LIGHTNESS_OFFSET = 25.0
# Relative chroma is compressed above this value, as saturated colors vary more than neutrals.
_CHROMA_KNEE = 0.25
# Standard deviations of one material, in log lightness and in compressed relative chroma.
_SHADING_SIGMA = 0.17
_CHROMATICITY_SIGMA = 0.2
_BIN_WIDTH_SIGMAS = 0.8
# Bounds the similarity matrix. Pixels of rarer bins join the nearest retained bin.
_MAX_BIN_COUNT = 160


@dataclass(frozen=True)
class ColorHistogram:
    bin_indices: NDArray[np.intp]
    """The bin of each pixel, shaped (height, width)."""
    colors: FloatArray
    """The mean CIELAB color of each bin, shaped (bin count, 3)."""
    similarity: FloatArray
    """For each pair of bins, from 0 for unrelated colors to 1 for the same color."""

    @property
    def chromas(self) -> FloatArray:
        return np.hypot(self.colors[:, 1], self.colors[:, 2])

    @property
    def hues(self) -> FloatArray:
        """CIELAB hue angles in degrees, from -180 to 180."""
        return np.asarray(np.degrees(np.arctan2(self.colors[:, 2], self.colors[:, 1])))

    def compute_shares(self, pixel_weights: FloatArray | Mask) -> FloatArray:
        """Return for each bin the fraction of `pixel_weights` that has a similar color."""
        totals = np.bincount(self.bin_indices.ravel(), pixel_weights.ravel())
        # Not `@`: BLAS starts threads that cost more than the product and spin afterward.
        similar_totals = np.einsum("ij,j->i", self.similarity, totals)
        return np.asarray(similar_totals / max(float(totals.sum()), 1e-9))


def build_histogram(lab: FloatArray) -> ColorHistogram:
    pixels = lab.reshape(-1, 3)
    features = _compute_features(pixels)
    cells = np.rint(features / _BIN_WIDTH_SIGMAS).astype(np.intp)
    cells -= cells.min(axis=1, keepdims=True)
    cell_keys = np.ravel_multi_index(tuple(cells), cells.max(axis=1) + 1)
    cell_counts = np.bincount(cell_keys)
    occupied_keys = np.flatnonzero(cell_counts)
    occupied_keys = occupied_keys[np.argsort(-cell_counts[occupied_keys], kind="stable")]
    channel_sums = np.stack([np.bincount(cell_keys, channel) for channel in pixels.T], axis=1)
    cell_colors = channel_sums[occupied_keys] / cell_counts[occupied_keys, np.newaxis]

    cell_features = _compute_features(cell_colors)
    squared_distances = sum(
        np.subtract.outer(feature, feature[:_MAX_BIN_COUNT]) ** 2 for feature in cell_features
    )
    bin_by_key = np.zeros(len(cell_counts), np.intp)
    bin_by_key[occupied_keys] = np.argmin(squared_distances, axis=1)
    return ColorHistogram(
        bin_indices=bin_by_key[cell_keys].reshape(lab.shape[:2]),
        colors=cell_colors[:_MAX_BIN_COUNT],
        similarity=np.exp(-0.5 * np.asarray(squared_distances)[:_MAX_BIN_COUNT]),
    )


def _compute_features(colors: FloatArray) -> FloatArray:
    """Return coordinates shaped (3, color count), in standard deviations of one material."""
    lightness, a, b = colors.T.astype(np.float32)
    brightness = lightness + _LIGHTNESS_OFFSET
    chroma = np.sqrt(a * a + b * b) + 1e-6
    scale = np.log1p(chroma / brightness / _CHROMA_KNEE) / chroma / _CHROMATICITY_SIGMA
    return np.stack([np.log(brightness) / _SHADING_SIGMA, a * scale, b * scale])
