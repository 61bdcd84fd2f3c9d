"""Print the form check job's analysis of a video file as JSON."""

import argparse
import json
import sys
from pathlib import Path
from typing import Any

from dev.settings import load_dev_settings
from ironline.enums import TrackedLift
from ironline.vision.pose_models import load_pose_models
from ironline.vision.results import FormAnalysis
from ironline.vision.video import InvalidVideoError
from ironline.vision.video_analysis import analyze_video


def analyze_file(path: Path, lift: TrackedLift) -> FormAnalysis:
    return analyze_video(path, lift, load_pose_models(load_dev_settings().pose_model_directory))


def describe_analysis(analysis: FormAnalysis) -> dict[str, Any]:
    return {
        "rep_count": analysis.rep_count,
        "fixes": [
            {
                "code": fix.code,
                "reps": fix.rep_numbers,
                "time_seconds": round(fix.key_frame.time_seconds, 2),
            }
            for fix in analysis.fixes
        ],
        "unclear_reason": analysis.unclear_reason,
        "view": analysis.view,
        "lowering_seconds": analysis.lowering_seconds,
        "lifting_seconds": analysis.lifting_seconds,
        "passed_checks": analysis.passed_checks,
        "skipped_checks": [
            {"code": check.code, "reason": check.reason} for check in analysis.skipped_checks
        ],
    }


def main() -> None:
    parser = argparse.ArgumentParser(prog="analyze:video", description=__doc__)
    parser.add_argument("file", type=Path)
    parser.add_argument("lift", choices=[lift.value for lift in TrackedLift])
    arguments = parser.parse_args()
    try:
        analysis = analyze_file(arguments.file, TrackedLift(arguments.lift))
    except InvalidVideoError as error:
        sys.exit(str(error))
    print(json.dumps(describe_analysis(analysis)))


if __name__ == "__main__":
    main()
