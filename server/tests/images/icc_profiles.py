"""Minimal ICC version 2 profiles, built from the ICC.1 specification."""

import itertools
import struct

# The D50 white point of the profile connection space.
_D50 = (0.9642, 1.0, 0.8249)


def create_display_p3_profile():
    colorants = {
        b"rXYZ": (0.5151, 0.2412, -0.0011),
        b"gXYZ": (0.2920, 0.6922, 0.0419),
        b"bXYZ": (0.1571, 0.0666, 0.7841),
    }
    srgb_curve = struct.pack(">4s4xH2x", b"para", 3)
    srgb_curve += _pack_fixed(2.4, 1 / 1.055, 0.055 / 1.055, 1 / 12.92, 0.04045)
    tags = {name: b"XYZ \0\0\0\0" + _pack_fixed(*xyz) for name, xyz in colorants.items()}
    tags |= dict.fromkeys((b"rTRC", b"gTRC", b"bTRC"), srgb_curve)
    return _pack_profile(b"mntr", b"RGB ", b"XYZ ", tags)


def create_cmyk_profile(cyan_lab):
    """Return a press profile whose cyan ink prints `cyan_lab` and whose other inks print black."""
    lab_by_inks = {(0, 0, 0, 0): (100, 0, 0), (1, 0, 0, 0): cyan_lab}
    grid = [lab_by_inks.get(inks, (0, 0, 0)) for inks in itertools.product((0, 1), repeat=4)]
    identity_curve = bytes(range(256))
    lookup_table = (
        struct.pack(">4s4x3Bx", b"mft1", 4, 3, 2)
        + _pack_fixed(1, 0, 0, 0, 1, 0, 0, 0, 1)
        + 4 * identity_curve
        + b"".join(bytes([round(2.55 * lightness), a + 128, b + 128]) for lightness, a, b in grid)
        + 3 * identity_curve
    )
    return _pack_profile(b"prtr", b"CMYK", b"Lab ", {b"A2B0": lookup_table})


def _pack_fixed(*values):
    return b"".join(struct.pack(">i", round(value * 65536)) for value in values)


def _pack_profile(device_class, color_space, connection_space, tags):
    offset = 132 + 12 * len(tags)
    tag_table = struct.pack(">I", len(tags))
    for name, data in tags.items():
        tag_table += struct.pack(">4sII", name, offset, len(data))
        offset += len(data)
    fields = (offset, 0x02400000, device_class, color_space, connection_space, b"acsp")
    header = struct.pack(">I4xI4s4s4s12x4s28x", *fields) + _pack_fixed(*_D50)
    return header.ljust(128, b"\0") + tag_table + b"".join(tags.values())
