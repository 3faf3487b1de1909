from io import BytesIO

from PIL import ExifTags, Image

ROTATE_90_CLOCKWISE = 6


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def create_image_file(size=(64, 64)):
    """Return a file value for a multipart request."""
    return BytesIO(encode_image(Image.new("RGB", size, "teal"))), "photo.jpg"


def create_rotated_photo_file():
    """Return a noisy 12-megapixel JPEG with GPS data. Upright, it is a portrait with a red top."""
    image = Image.effect_noise((4000, 3000), 40).convert("RGB")
    image.paste("red", (0, 0, 400, 3000))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (35.0, 39.0, 29.0)}
    return BytesIO(encode_image(image, exif=exif, comment="Taken at home")), "IMG_0001.JPG"
