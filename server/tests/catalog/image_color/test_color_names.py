import pytest

from huelark.catalog.image_color.color_names import select_color_name


@pytest.mark.parametrize(
    ("color_hex", "color_names", "expected"),
    [
        ("#C0202E", ["Blue", "Red", "Orange"], "Red"),
        ("#1B2440", ["Black", "Navy"], "Navy"),
        ("#1C1C1E", ["Navy", "Black"], "Black"),
        ("#1B2440", ["Blue", "Navy"], "Navy"),
        ("#ECECEE", ["Grey", "White"], "White"),
        ("#AFCBE8", ["Dark Blue", "Light Blue"], "Light Blue"),
        ("#3C3C3E", ["Light Gray", "Dark Gray"], "Dark Gray"),
        ("#6B6E3C", ["Mint Green", "Olive Green"], "Olive Green"),
        ("#EFE7D4", ["White", "Off-White"], "Off-White"),
        ("#F5F5F5", ["Black/White", "White/Black"], "White/Black"),
        ("#8A8A8C", ["012 HEATHER GREY", "Daydream"], "012 HEATHER GREY"),
        ("#2E7D4F", ["Rot", "Grün"], "Grün"),
    ],
)
def test_closest_name_is_selected(color_hex, color_names, expected):
    assert select_color_name(color_hex, color_names) == expected


@pytest.mark.parametrize(
    ("color_hex", "color_names"),
    [
        ("#C0202E", ["Blue", "Green"]),
        ("#C0202E", ["Daydream", "Tangled"]),
        ("#18181A", ["White", "Yellow", "Pink"]),
        ("#2560D8", ["Gray", "Black"]),
        ("#C0202E", []),
    ],
)
def test_no_name_is_selected_when_none_describes_the_color(color_hex, color_names):
    assert select_color_name(color_hex, color_names) is None
