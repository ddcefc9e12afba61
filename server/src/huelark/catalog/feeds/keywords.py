"""The vocabulary that maps a store's own wording to categories and departments.

Entries are separated by commas. Each also matches with "s" or "es" appended.
"""

from enum import StrEnum, auto

from huelark.products.taxonomy import Category


class Audience(StrEnum):
    """A gender or an age group. Together they determine the department."""

    WOMEN = auto()
    MEN = auto()
    UNISEX = auto()
    KIDS = auto()
    ADULTS = auto()


CATEGORY_KEYWORDS = {
    Category.CLOTHING: """
        clothing, clothes, top, tee, t shirt, tshirt, shirt, blouse, tank, camisole, tunic, polo,
        longsleeve, sweater, sweatshirt, jumper, pullover, cardigan, hoodie, hoody, knitwear,
        turtleneck, jersey, vest, waistcoat, jacket, coat, raincoat, parka, anorak, blazer, suit,
        outerwear, outwear, dress, gown, skirt, jumpsuit, romper, overalls, bodysuit, bottoms,
        pant, trouser, jean, chino, shorts, legging, jogger, sweatpant, tights, activewear,
        swimwear, swimsuit, bikini, underwear, undergarment, lingerie, bra, brief, sock, sleepwear,
        sleep wear, nightwear, loungewear, pajama, pyjama, robe, kimono, saree, kurta, base layer
    """,
    Category.SHOES: """
        shoe, footwear, sneaker, trainer, boot, bootie, sandal, heel, pump, loafer, flats, mule,
        clog, slipper, espadrille, moccasin, brogue, flip flop, high top, low top
    """,
    Category.ACCESSORIES: """
        accessory, accessories, bag, handbag, purse, tote, clutch, backpack, wallet, luggage, hat,
        cap, beanie, beret, headwear, headband, scrunchie, scarf, scarves, shawl, bandana, glove,
        mitten, mitt, belt, tie, necktie, pocket square, cufflink, jewelry, jewellery, necklace,
        earring, bracelet, ring, brooch, watch, sunglasses, eyewear, goggle, helmet, umbrella
    """,
    Category.NAIL_POLISH: """
        nail, nail polish, polish, lacquer, nail varnish, topcoat, top coat, basecoat, base coat,
        color coat, colour coat
    """,
    Category.MAKEUP: """
        makeup, make up, cosmetic, beauty, lip, lipstick, lip lacquer, lipgloss, eye, eyeshadow,
        eyeliner, mascara, brow, blush, blusher, bronzer, contour, highlighter, concealer,
        foundation, primer, setting powder, setting spray, tinted moisturiser, tinted moisturizer
    """,
    Category.FABRIC: "fabric, by the yard, by the metre, by the meter, fat quarter, yardage",
    Category.YARN: "yarn, skein, knitting wool, embroidery floss",
    Category.HOME: """
        home, homeware, home accessories, decor, furniture, bedding, duvet, quilt, blanket, throw,
        pillow, pillowcase, cushion, curtain, rug, towel, tablecloth, napkin, kitchen, tableware,
        mug, cup, bowl, plate, vase, planter, candle, lamp, chair, sofa, wallpaper
    """,
}

# Phrases that contain a category keyword without naming that category.
NEUTRAL_CATEGORY_PHRASES = """
    apparel accessories, apparel and accessories, clothing and accessories,
    shoes and accessories, accessories and shoes, apparel and shoes, clothing and shoes,
    bags and shoes, health and beauty, top rated, top seller, top pick, tie dye, cap sleeve,
    boot cut, cat eye, home page, ring spun
"""

# Numeric ids of the Google product taxonomy that apparel, beauty and craft stores commonly use.
GOOGLE_CATEGORY_IDS = {
    Category.CLOTHING: "182 203 204 207 208 211 212 213 1581 1594 1604 2271 5322 5598",
    Category.SHOES: "187",
    Category.ACCESSORIES: "100 167 169 170 173 176 177 178 188 191 194 196 200 201 3032 6551",
    Category.NAIL_POLISH: "2683",
    Category.MAKEUP: "473 477",
    Category.FABRIC: "47",
    Category.YARN: "2669",
    Category.HOME: "436 536 696 4171",
}

AUDIENCE_KEYWORDS = {
    Audience.UNISEX: "unisex",
    Audience.ADULTS: "adult",
    Audience.WOMEN: "women, woman, womenswear, female, ladies, maternity, femme, damen",
    Audience.MEN: "men, man, menswear, male, gents, homme, herren",
    Audience.KIDS: """
        kid, kidswear, child, children, childrenswear, boy, girl, baby, babies, toddler, infant,
        newborn, youth, enfant, kinder
    """,
}

NEUTRAL_AUDIENCE_PHRASES = """
    baby blue, baby pink, baby doll, baby tee, baby alpaca, baby rib, kid mohair, kid leather,
    boy short, baker boy, man made
"""
