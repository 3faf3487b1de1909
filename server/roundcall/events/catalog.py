"""Well-known games, regions and platforms. An event may also name ones that are not listed."""

from dataclasses import dataclass
from enum import StrEnum

from roundcall.core.text import normalize_search_text


class Genre(StrEnum):
    FIGHTING = "fighting"
    SHOOTER = "shooter"
    MOBA = "moba"
    SPORTS = "sports"
    RACING = "racing"
    CARD = "card"
    BOARD = "board"
    STRATEGY = "strategy"
    PUZZLE = "puzzle"
    OTHER = "other"


@dataclass(frozen=True)
class Game:
    title: str
    genre: Genre
    # From lowest to highest.
    ranks: tuple[str, ...] = ()
    # The usual number of players on a side.
    team_size: int = 1


METAL_RANKS = ("Bronze", "Silver", "Gold", "Platinum", "Diamond")

GAMES = (
    Game("Street Fighter 6", Genre.FIGHTING, ("Rookie", "Iron", *METAL_RANKS, "Master", "Legend")),
    Game("Tekken 8", Genre.FIGHTING),
    Game("Super Smash Bros. Ultimate", Genre.FIGHTING),
    Game("Super Smash Bros. Melee", Genre.FIGHTING),
    Game("Guilty Gear Strive", Genre.FIGHTING),
    Game("Mortal Kombat 1", Genre.FIGHTING),
    Game("Valorant", Genre.SHOOTER, ("Iron", *METAL_RANKS, "Ascendant", "Immortal", "Radiant"), 5),
    Game("Counter-Strike 2", Genre.SHOOTER, team_size=5),
    Game("Overwatch 2", Genre.SHOOTER, (*METAL_RANKS, "Master", "Grandmaster", "Champion"), 5),
    Game("Apex Legends", Genre.SHOOTER, ("Rookie", *METAL_RANKS, "Master", "Apex Predator"), 3),
    Game("Fortnite", Genre.SHOOTER, (*METAL_RANKS, "Elite", "Champion", "Unreal")),
    Game("Splatoon 3", Genre.SHOOTER, ("C", "B", "A", "S", "S+"), 4),
    Game(
        "League of Legends",
        Genre.MOBA,
        ("Iron", *METAL_RANKS[:4], "Emerald", "Diamond", "Master", "Grandmaster", "Challenger"),
        5,
    ),
    Game(
        "Dota 2",
        Genre.MOBA,
        ("Herald", "Guardian", "Crusader", "Archon", "Legend", "Ancient", "Divine", "Immortal"),
        5,
    ),
    Game(
        "Rocket League",
        Genre.SPORTS,
        (*METAL_RANKS, "Champion", "Grand Champion", "Supersonic Legend"),
        3,
    ),
    Game("EA Sports FC", Genre.SPORTS),
    Game("eFootball", Genre.SPORTS),
    Game("Mario Kart 8 Deluxe", Genre.RACING),
    Game("Gran Turismo 7", Genre.RACING, ("E", "D", "C", "B", "A", "A+")),
    Game("Magic: The Gathering", Genre.CARD, (*METAL_RANKS, "Mythic")),
    Game("Pokémon TCG", Genre.CARD),
    Game("Yu-Gi-Oh!", Genre.CARD),
    Game("Hearthstone", Genre.CARD, (*METAL_RANKS, "Legend")),
    Game("Chess", Genre.BOARD),
    Game("Go", Genre.BOARD),
    Game("Shogi", Genre.BOARD),
    Game("Mahjong", Genre.BOARD),
    Game("Catan", Genre.BOARD),
    Game("StarCraft II", Genre.STRATEGY, (*METAL_RANKS, "Master", "Grandmaster")),
    Game("Age of Empires II", Genre.STRATEGY),
    Game("Tetris", Genre.PUZZLE),
    Game("Puyo Puyo", Genre.PUZZLE),
)
REGIONS = ("NA", "LATAM", "EU", "MENA", "AFRICA", "JP", "KR", "ASIA", "OCE")
PLATFORMS = ("PC", "PlayStation", "Xbox", "Switch", "Mobile", "Arcade", "Tabletop")

GAMES_BY_NORMALIZED_TITLE = {normalize_search_text(game.title): game for game in GAMES}


def get_game(title: str) -> Game:
    """Return the well-known game with `title`, or a game without presets."""
    return GAMES_BY_NORMALIZED_TITLE.get(normalize_search_text(title)) or Game(title, Genre.OTHER)
