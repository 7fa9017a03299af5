import os

# onnxruntime reads this variable at import time, and every entry point imports this package first.
os.environ["ORT_DISABLE_TELEMETRY"] = "1"
