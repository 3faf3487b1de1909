"""Draws the picture of a link's social preview: the genre's cover with a bracket on it."""

from functools import cache
from io import BytesIO

from PIL import Image, ImageDraw, ImageFont, ImageOps

from roundcall.events.catalog import Genre

IMAGE_SIZE = (1200, 630)
BRAND_COLOR = "#FFCC00"
GRADIENTS = {
    Genre.FIGHTING: ("#5B2BE0", "#E0527E"),
    Genre.SHOOTER: ("#0B6E75", "#2F7FF0"),
    Genre.MOBA: ("#1E2A8A", "#2F9BE0"),
    Genre.SPORTS: ("#14532D", "#2FA360"),
    Genre.RACING: ("#8E1230", "#F0642F"),
    Genre.CARD: ("#701A75", "#DB2777"),
    Genre.BOARD: ("#B45309", "#E5A50A"),
    Genre.STRATEGY: ("#14532D", "#2FA360"),
    Genre.PUZZLE: ("#0B6E75", "#2F7FF0"),
    Genre.OTHER: ("#1F2937", "#64748B"),
}
STRIPE_COLOR = (255, 255, 255, 18)
STRIPE_WIDTH = 80
STRIPE_SLANT = 280
BRACKET_ROUND_COUNT = 4
BRACKET_LEFT = 660
BRACKET_MARGIN = 60
BRACKET_ROUND_WIDTH = 120
BRACKET_LINE_WIDTH = 10


def draw_stripes(draw: ImageDraw.ImageDraw) -> None:
    width, height = IMAGE_SIZE
    for left in range(0, width + STRIPE_SLANT, STRIPE_WIDTH * 2):
        right = left + STRIPE_WIDTH
        corners = [
            (left, 0),
            (right, 0),
            (right - STRIPE_SLANT, height),
            (left - STRIPE_SLANT, height),
        ]
        draw.polygon(corners, STRIPE_COLOR)


def draw_bracket(draw: ImageDraw.ImageDraw) -> None:
    height = IMAGE_SIZE[1] - 2 * BRACKET_MARGIN
    for round_index in range(BRACKET_ROUND_COUNT):
        line_count = 2 ** (BRACKET_ROUND_COUNT - 1 - round_index)
        spacing = height / line_count
        left = BRACKET_LEFT + round_index * BRACKET_ROUND_WIDTH
        right = left + BRACKET_ROUND_WIDTH
        for line_index in range(line_count):
            top = BRACKET_MARGIN + (line_index + 0.5) * spacing
            points = [(left, top), (right, top)]
            if line_count > 1:
                points.append((right, top + (-spacing if line_index % 2 else spacing) / 2))
            color = BRAND_COLOR if line_count == 1 else "white"
            draw.line(points, color, BRACKET_LINE_WIDTH, joint="curve")


@cache
def render_social_image(genre: Genre) -> bytes:
    """The event's title is left to the preview's text, which can show any script."""
    ramp = Image.linear_gradient("L").rotate(90).resize(IMAGE_SIZE)
    image = ImageOps.colorize(ramp, *GRADIENTS[genre])
    draw = ImageDraw.Draw(image, "RGBA")
    draw_stripes(draw)
    draw_bracket(draw)
    font = ImageFont.load_default(112)
    draw.text((80, IMAGE_SIZE[1] / 2), "Roundcall", "white", font, anchor="lm", stroke_width=3)
    buffer = BytesIO()
    image.save(buffer, "PNG")
    return buffer.getvalue()
