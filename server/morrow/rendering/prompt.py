"""The edit instruction for one portrait. It holds no identifier, so `week_id` stays out."""

from dataclasses import dataclass

from morrow.portraits.rules import Variant
from morrow.rendering.image_model import WeekSummary

FAR_BELOW_TARGET_RATIO = -0.5
BELOW_TARGET_RATIO = -0.1
ABOVE_TARGET_RATIO = 0.1
# The blur radius at a completeness of 0, in percent of the image's width.
MAX_BLUR_PERCENT = 1.0

INVARIANTS = (
    "Keep unchanged: the person's identity, skin tone, weight, face shape, glasses, head covering, "
    "clothing, the background, the crop and the lighting. Keep every change subtle and natural. "
    "The person never looks ill, lighter-skinned, thinner or younger. Add no text."
)

VARIANT_INSTRUCTIONS = {
    Variant.WORST: "Show the effect of poor habits: the person looks tired but healthy.",
    Variant.PREDICTION: "Show the effect of continuing this week's habits.",
    Variant.BEST: "Show the effect of excellent habits: the person looks rested.",
}


@dataclass(frozen=True)
class HabitEffects:
    far_below_target: str
    below_target: str
    on_target: str
    above_target: str

    def select_effect(self, ratio: float) -> str:
        if ratio <= FAR_BELOW_TARGET_RATIO:
            return self.far_below_target
        if ratio < BELOW_TARGET_RATIO:
            return self.below_target
        if ratio <= ABOVE_TARGET_RATIO:
            return self.on_target
        return self.above_target


SLEEP_EFFECTS = HabitEffects(
    far_below_target="heavy eyelids, shadows under the eyes and lowered mouth corners",
    below_target="faint shadows under the eyes and slightly lowered mouth corners",
    on_target="calm eyes and relaxed mouth corners",
    above_target="open, alert eyes and gently lifted mouth corners",
)
EXERCISE_EFFECTS = HabitEffects(
    far_below_target="less firm skin and a slumped posture",
    below_target="slightly less firm skin and slightly rounded shoulders",
    on_target="typical firmness and an easy posture",
    above_target="firm skin and an upright posture",
)
WATER_EFFECTS = HabitEffects(
    far_below_target="slightly dry skin and lips",
    below_target="a trace of dryness on the lips",
    on_target="normally hydrated skin",
    above_target="well-hydrated skin and lips",
)


def describe_ageing(horizon_years: int) -> str:
    duration = "1 year" if horizon_years == 1 else f"{horizon_years} years"
    return f"Edit this photo to show the same person {duration} from now, aged by {duration}."


def describe_week(summary: WeekSummary) -> str:
    return (
        f"This week they logged {summary.days_logged} of 7 days: "
        f"{summary.avg_sleep_h:.1f} hours of sleep a night, "
        f"{summary.exercise_min_total} minutes of exercise in total "
        f"and {summary.avg_water_ml} ml of water a day."
    )


def describe_effects(summary: WeekSummary) -> str:
    return (
        f"On a scale from -1 (tired) to +1 (rested), the person is at {summary.score:+.2f}. "
        f"Sleep shows as {SLEEP_EFFECTS.select_effect(summary.sleep_ratio)}. "
        f"Exercise shows as {EXERCISE_EFFECTS.select_effect(summary.exercise_ratio)}. "
        f"Water shows as {WATER_EFFECTS.select_effect(summary.water_ratio)}."
    )


def describe_blur(completeness: float) -> str:
    if completeness == 1:
        return "Keep the image sharp."
    blur_percent = MAX_BLUR_PERCENT * (1 - completeness)
    return f"Apply an even, soft blur with a radius of {blur_percent:.2f}% of the image's width."


def build_prompt(summary: WeekSummary) -> str:
    sentences = [describe_ageing(summary.horizon_years)]
    # Worst and Best show the extremes, which the week's own figures would contradict.
    if summary.variant is Variant.PREDICTION:
        sentences.append(describe_week(summary))
    sentences += [
        VARIANT_INSTRUCTIONS[summary.variant],
        describe_effects(summary),
        INVARIANTS,
        describe_blur(summary.completeness),
    ]
    return " ".join(sentences)
