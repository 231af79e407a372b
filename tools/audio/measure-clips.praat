# Reads jobs.tsv (wavPath, start, end; times in seconds) from the given directory. Prints one
# tab-separated row per job: the formants and spectrum from start to end, then the voiced pitch
# values of the whole clip.
form Measure clips
    sentence directory
endform

jobs = Read Table from tab-separated file: directory$ + "/jobs.tsv"
jobCount = Get number of rows
for jobIndex to jobCount
    selectObject: jobs
    wavPath$ = Get value: jobIndex, "wavPath"
    start = Get value: jobIndex, "start"
    end = Get value: jobIndex, "end"
    sound = Read from file: directory$ + "/" + wavPath$

    # The margin keeps every analysis window inside the excerpt.
    excerpt = Extract part: start - 0.05, end + 0.05, "rectangular", 1, "yes"
    formant = To Formant (burg): 0.005, 5, 5500, 0.025, 50
    f2Median = Get quantile: 2, start, end, "hertz", 0.5
    f3Median = Get quantile: 3, start, end, "hertz", 0.5
    f3Minimum = Get minimum: 3, start, end, "hertz", "none"

    selectObject: sound
    target = Extract part: start, end, "Hanning", 1, "no"
    spectrum = To Spectrum: "yes"
    Filter (pass Hann band): 1000, 0, 1
    centroid = Get centre of gravity: 2
    totalEnergy = Get band energy: 1000, 16000
    highEnergy = Get band energy: 8000, 16000

    selectObject: sound
    pitch = To Pitch: 0.01, 110, 400
    frameCount = Get number of frames
    pitches$ = ""
    for frameIndex to frameCount
        framePitch = Get value in frame: frameIndex, "Hertz"
        if framePitch <> undefined
            pitches$ = pitches$ + fixed$ (framePitch, 1) + " "
        endif
    endfor

    appendInfo: f2Median, tab$, f3Median, tab$, f3Minimum, tab$, centroid, tab$
    appendInfoLine: 100 * highEnergy / totalEnergy, tab$, pitches$
    removeObject: sound, excerpt, formant, target, spectrum, pitch
endfor
